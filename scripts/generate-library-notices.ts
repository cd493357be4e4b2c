// Writes the notices that the licences screen shows. Run it after changing
// `dependencies` in package.json.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';

const OUTPUT_PATH = 'src/assets/libraryNotices.json';

interface Notice {
  name: string;
  licence: string;
  notice: string;
}

/** Joins hard-wrapped lines, so that the text reflows on a narrow screen. */
function readLicenceText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .split(/\r?\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

function readPackageNotice(name: string): Notice {
  const directory = path.join('node_modules', name);
  const manifest = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const licenceFileName = readdirSync(directory).find(fileName =>
    /^licen[cs]e/i.test(fileName),
  );
  return {
    name,
    licence: manifest.license,
    notice: licenceFileName
      ? readLicenceText(path.join(directory, licenceFileName))
      : `${name} is distributed under the ${manifest.license} licence.`,
  };
}

const notices: Notice[] = [
  {
    name: 'Metropolis',
    licence: 'Unlicense',
    notice: readLicenceText('src/assets/fonts/LICENSE.txt'),
  },
  {
    // unpdf bundles it without its licence file.
    name: 'PDF.js',
    licence: 'Apache-2.0',
    notice: `Copyright Mozilla Foundation\n\n${readLicenceText(
      'node_modules/typescript/LICENSE.txt',
    )}`,
  },
  ...Object.keys(dependencies).map(readPackageNotice),
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
