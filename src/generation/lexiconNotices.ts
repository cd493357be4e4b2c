/** The sources of the generator's word tables, for the licences screen. */
export const LEXICON_NOTICES: {
  name: string;
  licence: string;
  notice: string;
}[] = [];
