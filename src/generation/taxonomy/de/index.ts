import type { SubjectTaxonomy } from '../Taxonomy';
import { ANATOMY } from './anatomy';
import { ARTS } from './arts';
import { CELL_BIOLOGY } from './cellBiology';
import { CHEMISTRY } from './chemistry';
import { COMPUTING } from './computing';
import { EARTH_SCIENCE } from './earthScience';
import { ECONOMICS } from './economics';
import { GEOGRAPHY } from './geography';
import { HISTORY } from './history';
import { LAW } from './law';
import { MATHEMATICS } from './mathematics';
import { MEDICINE } from './medicine';
import { ORGANISMS } from './organisms';
import { PHILOSOPHY } from './philosophy';
import { PHYSICS } from './physics';
import { POLITICS } from './politics';
import { PSYCHOLOGY } from './psychology';
import { SOCIOLOGY } from './sociology';
import { TECHNOLOGY } from './technology';

export const TAXONOMY: readonly SubjectTaxonomy[] = [
  ANATOMY,
  ARTS,
  CELL_BIOLOGY,
  CHEMISTRY,
  COMPUTING,
  EARTH_SCIENCE,
  ECONOMICS,
  GEOGRAPHY,
  HISTORY,
  LAW,
  MATHEMATICS,
  MEDICINE,
  ORGANISMS,
  PHILOSOPHY,
  PHYSICS,
  POLITICS,
  PSYCHOLOGY,
  SOCIOLOGY,
  TECHNOLOGY,
];
