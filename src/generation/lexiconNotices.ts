const MIT_TERMS =
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions: The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software. THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.';

/** The sources of the generator's word tables, for the licences screen. */
export const LEXICON_NOTICES: {
  name: string;
  licence: string;
  notice: string;
}[] = [
  {
    name: 'WordNet 3.1',
    licence: 'WordNet licence',
    notice:
      'This software and database is being provided to you, the LICENSEE, by Princeton University under the following license. By obtaining, using and/or copying this software and database, you agree that you have read, understood, and will comply with these terms and conditions.: Permission to use, copy, modify and distribute this software and database and its documentation for any purpose and without fee or royalty is hereby granted, provided that you agree to comply with the following copyright notice and statements, including the disclaimer, and that the same appear on ALL copies of the software, database and documentation, including modifications that you make for internal use or for distribution. WordNet 3.1 Copyright 2011 by Princeton University. All rights reserved. THIS SOFTWARE AND DATABASE IS PROVIDED "AS IS" AND PRINCETON UNIVERSITY MAKES NO REPRESENTATIONS OR WARRANTIES, EXPRESS OR IMPLIED. BY WAY OF EXAMPLE, BUT NOT LIMITATION, PRINCETON UNIVERSITY MAKES NO REPRESENTATIONS OR WARRANTIES OF MERCHANT- ABILITY OR FITNESS FOR ANY PARTICULAR PURPOSE OR THAT THE USE OF THE LICENSED SOFTWARE, DATABASE OR DOCUMENTATION WILL NOT INFRINGE ANY THIRD PARTY PATENTS, COPYRIGHTS, TRADEMARKS OR OTHER RIGHTS. The name of Princeton University or Princeton may not be used in advertising or publicity pertaining to distribution of the software and/or database. Title to copyright in this software, database and any associated documentation shall at all times remain with Princeton University and LICENSEE agrees to preserve same.',
  },
  {
    name: 'GloVe vocabulary',
    licence: 'PDDL 1.0, packaged under MIT',
    notice: `Word frequency ranks come from the GloVe vectors by Jeffrey Pennington, Richard Socher and Christopher D. Manning, dedicated to the public domain under the Open Data Commons PDDL 1.0. Packaging: Copyright (c) 2017-24 GRAYPE Systems Private Limited. ${MIT_TERMS}`,
  },
  {
    name: 'wink-lexicon',
    licence: 'MIT',
    notice: `Copyright (c) 2017-23 GRAYPE Systems Private Limited. ${MIT_TERMS}`,
  },
  {
    name: 'es-compromise and fr-compromise',
    licence: 'MIT',
    notice: `Copyright (c) 2019 Spencer Kelly. ${MIT_TERMS}`,
  },
  {
    name: 'RLA-ES Spanish dictionary',
    licence: 'MPL 1.1',
    notice:
      'The Spanish word table is derived from the RLA-ES spelling dictionary 2.8 by Santiago Bosio and contributors. It was reduced to word forms and word classes. It is subject to the Mozilla Public License 1.1 (mozilla.org/MPL/1.1) and is provided as is, without warranty of any kind. Its source form is the file es.json in the source code of this app, and the original is in the npm package dictionary-es.',
  },
  {
    name: 'Grammalecte French dictionary',
    licence: 'MPL 2.0',
    notice:
      'The French word table is derived from the Dictionnaires orthographiques français 7.5 by Olivier R. (grammalecte.net). It was reduced to word forms and word classes. It is subject to the Mozilla Public License 2.0 (mozilla.org/MPL/2.0). Its source form is the file fr.json in the source code of this app, and the original is in the npm package dictionary-fr.',
  },
  {
    name: 'German part-of-speech dictionary',
    licence: 'CC BY-SA 4.0',
    notice:
      'The German word table is adapted from german-pos-dict by the LanguageTool project, as packaged by Ludan Stoecklé for RosaeNLG. It was reduced to word forms, word classes and genders. The original and the adapted table are licensed under Creative Commons Attribution-ShareAlike 4.0 (creativecommons.org/licenses/by-sa/4.0), without warranty.',
  },
  {
    name: 'Wiktionary frequency lists',
    licence: 'CC BY-SA 4.0',
    notice:
      'The Spanish, French and German frequency levels are adapted from the frequency lists of Wiktionary (en.wiktionary.org), by Matthias Buchmeier and other contributors, as packaged by oprogramador. The ranks were reduced to six levels. The lists and the levels are licensed under Creative Commons Attribution-ShareAlike 4.0 (creativecommons.org/licenses/by-sa/4.0), without warranty.',
  },
];
