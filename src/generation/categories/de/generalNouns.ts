import type { TermListsByGroup } from '../types';

export const GENERAL_NOUNS: TermListsByGroup = {
  bodyPart:
    'blutbahn,drüse,faser,gefäß,gewebe,harnweg,haut,hülle,kanal,kapsel,knochen,körperteil,lamelle,membran,muskel,organ,rinde,skelett,zelle',
  organism:
    'erreger,fauna,flora,keim,lebensform,lebewesen,männchen,nachkomme,organismus,pathogen,pflanze,tier,vieh,vorfahr,weibchen',
  condition:
    'abhängigkeit,anomalie,ausfall,bedrohung,belastung,erkrankung,gefahr,gesundheit,infektion,knappheit,krankheit,leid,mangel,nebenwirkung,resistenz,risiko,ruhe,schaden,schlaf,schäden,sicherheit,störung,symptom,syndrom,verletzung,versagen,wohlstand,zustand',
  substance:
    'abfall,eis,element,flüssigkeit,gemisch,gestein,gift,lebensmittel,luft,lösung,material,materie,medikament,metall,mischung,nahrung,nahrungsmittel,präparat,rauch,sediment,staub,stoff,substanz,tropfen,tröpfchen,wasser',
  particle: 'bruchstück,ladungsträger,partikel,teilchen',
  process:
    'abbau,abgabe,abstieg,anstieg,aufbau,aufnahme,aufstieg,ausbau,ausgleich,austausch,flucht,geburt,kreislauf,mechanismus,niedergang,prozess,prozeß,rückgang,tod,transfer,transport,umlauf,verlust,vorgang,wachstum,wandel,wechsel,zerfall,zuwachs,zyklus',
  method:
    'abwehr,analyse,ansatz,behandlung,berechnung,diagnose,dienst,eingriff,herangehensweise,hilfe,kauf,kontrolle,maßnahme,messung,methode,pflege,plan,politik,prognose,schutz,strategie,tausch,technik,test,verfahren,verkauf,versuch,vorhersage',
  phenomenon:
    'effekt,erscheinung,explosion,feuer,flut,geruch,geräusch,klima,phänomen,schatten,signal,strahl,strömung,welle,wetter,wirkung',
  quantity:
    'abstand,anteil,bestand,betrag,breite,dauer,dicke,dosis,fähigkeit,gehalt,grad,gradient,größe,häufigkeit,höhe,index,koeffizient,konstante,laufzeit,länge,menge,niveau,potential,rate,schwelle,stärke,summe,tiefe,verhältnis,wert,zahl',
  device:
    'anlage,apparat,detektor,empfänger,fahrzeug,filter,gerät,hardware,instrument,kabel,maschine,rechner,rohr,röhre,schalter,schlauch,schraube,sender,sensor,speicher,waffe,werkzeug',
  object:
    'behälter,karte,kasten,kette,krone,kugel,kunstwerk,münze,platte,produkt,ring,schale,stab,ware',
  structure:
    'bauwerk,denkmal,gebäude,halle,haus,infrastruktur,labor,lager,mauer,werkstatt,wohnung',
  naturalFeature:
    'festland,gewässer,himmelskörper,horizont,kreisbahn,landschaft,oberfläche,schicht,umwelt,universum,untergrund,weltall',
  place:
    'ausland,bezirk,gebiet,gegend,grenze,inland,kontinent,land,norden,osten,raum,region,standort,süden,territorium,westen,zone',
  time: 'alter,epoche,frist,jahreszeit,periode,phase,stadium,zeit,zeitalter,ära',
  event:
    'angriff,debatte,ereignis,fest,kampf,katastrophe,konflikt,kontroverse,konzil,krise,niederlage,schisma,sieg,streit,sturz,treffen,umbruch,unfall,wende',
  role: 'angehörige,anhänger,arbeiter,ausländer,beamte,besitzer,bürger,chef,eigentümer,elternteil,erfinder,erwachsene,experte,frau,führer,geber,gegner,gelehrte,gesetzgeber,gläubige,herrscher,inhaber,kind,kunde,künstler,mann,mitglied,nehmer,nutzer,oberhaupt,opfer,patient,prediger,proband,prüfer,repräsentant,teilnehmer,täter,vertreter,verwandte,wähler,zeitgenosse',
  peopleGroup:
    'bevölkerung,dynastie,elite,gemeinschaft,generation,gesellschaft,mehrheit,minderheit,nation,stamm,volk',
  organisation:
    'akademie,allianz,amt,betrieb,bund,bündnis,firma,gremium,instanz,institut,institution,kammer,koalition,kommission,orden,organisation,rat,regime,staat,union,unternehmen,verbund,verlag',
  document:
    'akte,aufsatz,bericht,beschluss,brief,dokument,entwurf,erklärung,leitlinie,richtlinie,schrift,urkunde,vereinbarung,veröffentlichung,vorschrift,übereinkunft',
  doctrine:
    'glaube,grundsatz,ideal,konfession,konzept,lehre,moral,paradigma,prinzip,sichtweise,these,tradition,weltbild',
  field:
    'disziplin,fach,fachgebiet,forschung,kunst,sport,wirtschaft,wissenschaft',
  formalConcept:
    'argument,aussage,begriff,beweis,formel,kriterium,kurve,merkmal,muster,regel,satz,sequenz,skala,struktur,symbol,zeichen',
  socialConcept:
    'anspruch,ehre,eigentum,freundschaft,garantie,gebot,geld,gewalt,haftung,herrschaft,identität,macht,markt,norm,pflicht,privileg,recht,sitte,strafe,teilhabe,verantwortung,verbot,würde,zustimmung',
  mentalConcept:
    'absicht,affekt,bewusstsein,denken,einstellung,erkenntnis,gedanke,geist,idee,kompetenz,meinung,motiv,phantasie,tugend,urteil,verhalten,vernunft,verstand,verständnis,vertrauen,wille,wissen,wunsch',
  expression:
    'botschaft,buchstabe,diskurs,nachricht,name,rede,schreibweise,terminus,text,wort',
  computingConcept:
    'adresse,code,datei,daten,format,netz,netzwerk,plattform,programm,schnittstelle,server',
};

export const GENERAL_SUFFIXES: TermListsByGroup = {
  process: 'genese,lyse,sion,tion,ung',
  quantity: 'anz,enz,heit,keit,tät',
  role: 'iker,ist,ler',
};
