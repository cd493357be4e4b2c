import type { TermListsByCategory } from '../types';

export const SUFFIXES: TermListsByCategory = {
  organelle: 'plasto',
  cellType: 'blasto,ocito',
  microorganism: 'bacteria,ococo,virus',
  ecologicalRole: 'ívoro,ótrofo',
  disease: 'carcinoma,cemia,esclerosis,iasis,itis,patía,plasia,sarcoma',
  symptom: 'algia,cardia,pnea,rragia,rrea',
  mentalDisorder: 'fobia,manía',
  enzyme: 'erasa,genasa,idasa,ilasa,inasa,olasa',
  protein: 'globina,globulina,proteína',
  biomolecule: 'lípido,sacárido',
  drug: 'azepam,cilina,micina,olol',
  cellularProcess: 'citosis',
  medicalProcedure: 'ectomía,ostomía,otomía,plastia,terapia',
  labTechnique: 'metría,scopia',
  instrument: 'ímetro,ómetro,scopio',
  scholar: 'óloga,ólogo',
  ideology: 'ismo',
  governmentForm: 'arquía,cracia',
  discipline: 'logía,onomía',
  geometricShape: 'ágono,edro',
};
