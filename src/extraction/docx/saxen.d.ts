// saxen ships no types. These cover the documented API that the app calls.
declare module 'saxen' {
  type AttributeGetter = () => Record<string, string | undefined>;

  export function decode(text: string): string;

  interface Listeners {
    openTag(name: string, getAttributes: AttributeGetter): void;
    closeTag(name: string): void;
    text(text: string): void;
    cdata(text: string): void;
    error(error: Error): void;
  }

  export class Parser {
    ns(prefixesByUri: Record<string, string>): this;
    on<Name extends keyof Listeners>(
      name: Name,
      listener: Listeners[Name],
    ): this;
    write(xml: string): this;
    end(): void;
  }
}
