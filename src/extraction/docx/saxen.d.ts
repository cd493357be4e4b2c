// saxen ships no types. These cover the documented API that the app calls.
declare module 'saxen' {
  type AttributeGetter = () => Record<string, string | undefined>;

  export function decode(text: string): string;

  export class Parser {
    ns(prefixesByUri: Record<string, string>): this;
    on(
      event: 'openTag',
      listener: (name: string, getAttributes: AttributeGetter) => void,
    ): this;
    on(
      event: 'closeTag' | 'text' | 'cdata',
      listener: (value: string) => void,
    ): this;
    on(event: 'error', listener: (error: Error) => void): this;
    write(xml: string): this;
    end(): void;
  }
}
