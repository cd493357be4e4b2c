import type { TermListsByCategory } from '../types';

export const SUFFIXES: TermListsByCategory = {
  organelle: 'plast',
  cellType: 'blast,cyte',
  microorganism: 'bacillus,bacterium,coccus,virus',
  ecologicalRole: 'troph,vore',
  disease: 'aemia,carcinoma,emia,iasis,itis,pathy,plasia,sarcoma,sclerosis',
  symptom: 'algia,cardia,pnea,rrhea,rrhoea,uria',
  mentalDisorder: 'mania,phobia',
  enzyme: 'erase,genase,idase,inase,olase,tase,ylase',
  protein: 'globin,globulin,protein',
  biomolecule: 'lipid',
  drug: 'azepam,cillin,mab,mycin,olol,statin',
  compound:
    'anol,carbonate,chloride,fluoride,nitrate,oxide,phosphate,sulfate,sulfide,sulphate',
  medicalProcedure: 'ectomy,ostomy,otomy,plasty,therapy',
  labTechnique: 'metry,scopy',
  instrument: 'ometer,scope',
  scholar: 'ologist',
  ideology: 'ism',
  governmentForm: 'archy,cracy',
  discipline: 'ology,onomy',
  geometricShape: 'agon,hedron',
  carbohydrate: 'saccharide',
  membraneTransport: 'cytosis',
  lengthUnit: 'ometre',
  physicalScience: 'chemistry,physics',
};
