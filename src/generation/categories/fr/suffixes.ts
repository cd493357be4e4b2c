import type { TermListsByCategory } from '../types';

export const SUFFIXES: TermListsByCategory = {
  organelle: 'plaste',
  cellType: 'blaste,cyte',
  microorganism: 'bactérie,ocoque,virus',
  ecologicalRole: 'ivore,otrophe',
  disease: 'carcinome,pathie,plasie,sarcome,sclérose',
  symptom: 'algie,cardie,pnée,rragie,rrhée',
  mentalDisorder: 'omanie,phobie',
  enzyme: 'atase,érase,étase,génase,idase,inase,olase,ylase',
  protein: 'globine,globuline,protéine',
  biomolecule: 'lipide,saccharide',
  drug: 'azépam,cilline,mycine,olol',
  cellularProcess: 'cytose',
  medicalProcedure: 'ectomie,ostomie,otomie,plastie,thérapie',
  labTechnique: 'métrie,scopie',
  instrument: 'imètre,omètre,scope',
  scholar: 'ologiste,ologue',
  ideology: 'isme',
  governmentForm: 'archie,cratie',
  discipline: 'ologie,onomie',
  geometricShape: 'aèdre,agone',
};
