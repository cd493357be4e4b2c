import type { TermListsByCategory } from '../types';

export const FORMAL_SCIENCE_NOUNS: TermListsByCategory = {
  researchMethod:
    'befragung,beobachtung,ethnografie,experiment,fallstudie,feldforschung,fragebogen,inhaltsanalyse,interview,längsschnittstudie,metaanalyse,querschnittstudie,simulation,teilnehmende beobachtung,umfrage,volkszählung',
  mathematicalOperation:
    'addition,differentiation,division,drehung,extrapolation,faktorisierung,integration,interpolation,multiplikation,permutation,regression,rundung,spiegelung,subtraktion',
  computingOperation:
    'authentifizierung,autorisierung,caching,datenkompression,datensicherung,debugging,emulation,entschlüsselung,hashing,indexierung,kompilierung,leitungsvermittlung,multiplexing,multitasking,normalisierung,paging,paketvermittlung,parsing,refactoring,routing,scheduling,serialisierung,stapelverarbeitung,streaming,timesharing,verschlüsselung,virtualisierung',
  algorithm:
    'binäre suche,breitensuche,bubblesort,dynamische programmierung,entscheidungsbaum,lineare regression,lineare suche,mergesort,neuronales netz,quicksort,tiefensuche,überwachtes lernen,unüberwachtes lernen',
  statistic:
    'absolute häufigkeit,arithmetisches mittel,durchschnitt,erwartungswert,konfidenzintervall,korrelation,kovarianz,median,mittelwert,modus,p-wert,perzentil,quartil,relative häufigkeit,schiefe,signifikanzniveau,spannweite,standardabweichung,standardfehler,varianz,wahrscheinlichkeit',
  geometricMeasure:
    'breite,durchmesser,fläche,flächeninhalt,länge,radius,steigung,tiefe,umfang,volumen,winkel',
  hardware:
    'arbeitsspeicher,cache,elektronenröhre,grafikkarte,hauptplatine,hauptspeicher,integrierter schaltkreis,mainboard,mikrocontroller,mikroprozessor,modem,prozessor,rechenwerk,register,router,steuerwerk,switch',
  geometricShape:
    'dreieck,ellipse,fünfeck,hyperbel,kegel,kreis,kugel,parabel,parallelogramm,prisma,pyramide,quader,quadrat,raute,rechteck,sechseck,tetraeder,trapez,viereck,würfel,zylinder',
  geometricElement:
    'achse,asymptote,diagonale,ecke,gerade,hochpunkt,hypotenuse,kante,kathete,mittelpunkt,mittelsenkrechte,nullstelle,scheitelpunkt,schnittpunkt,sehne,sekante,strecke,tangente,tiefpunkt,wendepunkt,winkelhalbierende',
  mathematicalObject:
    'ableitung,definitionsmenge,determinante,differenz,differenzenquotient,eigenvektor,eigenwert,exponent,extrempunkt,gleichung,grenzwert,integral,koeffizient,konstante,kosinus,kreuzprodukt,logarithmus,lösungsmenge,matrix,nenner,partielle ableitung,polynom,potenz,quadratwurzel,quotient,sattelpunkt,sinus,skalar,skalarprodukt,summe,tangens,teiler,teilmenge,term,ungleichung,variable,vektor,vektorraum,wertemenge,zähler,zufallsvariable',
  numberType:
    'bruch,dezimalzahl,ganze zahl,irrationale zahl,komplexe zahl,natürliche zahl,primzahl,rationale zahl,reelle zahl',
  logicalConcept:
    'axiom,beweis,dilemma,falsifikation,fehlschluss,gegenbeispiel,kausalität,konklusion,korollar,lemma,paradoxon,postulat,prämisse,syllogismus,tautologie,theorem,verifikation,vermutung,widerspruch',
  researchConcept:
    'abhängige variable,alternativhypothese,ausreißer,genauigkeit,grundgesamtheit,hypothese,kontrollgruppe,nullhypothese,objektivität,placebo,reliabilität,stichprobe,störvariable,theorie,unabhängige variable,validität,versuchsgruppe,verzerrung',
  chart:
    'alterspyramide,balkendiagramm,baumdiagramm,boxplot,flussdiagramm,histogramm,karte,klimadiagramm,kreisdiagramm,liniendiagramm,organigramm,säulendiagramm,streudiagramm',
  software:
    'assembler,betriebssystem,browser,compiler,dateisystem,datenbank,debugger,firmware,interpreter,kernel,suchmaschine,tabellenkalkulation,textverarbeitung,treiber',
  dataStructure:
    'array,binärbaum,graph,hashtabelle,heap,integer,queue,stack,stapel,string,tupel,verkettete liste,warteschlange,zeichenkette,zeiger',
  programmingConcept:
    'abstraktion,algorithmus,deadlock,iteration,kapselung,konstruktor,maschinencode,parameter,polymorphie,quellcode,rekursion,schleife,schnittstelle,semaphor,thread,variable,vererbung,verzweigung',
  databaseConcept:
    'abfrage,attribut,datensatz,entität,entitätstyp,fremdschlüssel,funktionale abhängigkeit,index,kardinalität,normalform,primärschlüssel,referentielle integrität,relation,schlüsselkandidat,spalte,transaktion,zeile',
  networkConcept:
    'bandbreite,datenpaket,domain,gateway,ip-adresse,knoten,latenz,mac-adresse,paket,protokoll,subnetz,topologie',
  securityConcept:
    'authentifizierung,biometrie,digitale signatur,firewall,öffentlicher schlüssel,passwort,privater schlüssel,verschlüsselung,virenscanner,zertifikat,zugriffskontrolle',
  securityThreat:
    'botnetz,computervirus,identitätsdiebstahl,phishing,ransomware,schadsoftware,social engineering,spam,spyware,trojaner',
  systemQuality:
    'authentizität,benutzerfreundlichkeit,integrität,interoperabilität,portabilität,skalierbarkeit,verfügbarkeit,vertraulichkeit,wartbarkeit,zuverlässigkeit',
  computerType:
    'abakus,computer,eingebettetes system,großrechner,laptop,mikrocomputer,minicomputer,notebook,personal computer,quantencomputer,rechner,server,smartphone,supercomputer,tablet,taschenrechner,workstation',
  storageMedium:
    'arbeitsspeicher,cache,diskette,festplatte,flash-speicher,lochkarte,lochstreifen,magnetband,speicherkarte,trommelspeicher,usb-stick',
  peripheral:
    'bildschirm,drucker,fernschreiber,joystick,lautsprecher,mikrofon,monitor,plotter,scanner,tastatur,touchscreen,webcam',
  logicalFallacy:
    'ad hominem,autoritätsargument,dammbruchargument,falsches dilemma,naturalistischer fehlschluss,strohmann-argument,zirkelschluss',
  inferenceMethod:
    'abduktion,analogie,analogieschluss,deduktion,gedankenexperiment,induktion,modus ponens,modus tollens,syllogismus,widerspruchsbeweis',
  samplingMethod:
    'geschichtete stichprobe,klumpenstichprobe,quotenstichprobe,teilerhebung,vollerhebung,zufallsstichprobe',
  probabilityDistribution:
    'binomialverteilung,exponentialverteilung,geometrische verteilung,gleichverteilung,hypergeometrische verteilung,normalverteilung,poisson-verteilung',
  functionType:
    'ableitungsfunktion,exponentialfunktion,ganzrationale funktion,kosinusfunktion,lineare funktion,logarithmusfunktion,potenzfunktion,quadratische funktion,sinusfunktion,stammfunktion,umkehrfunktion,wurzelfunktion',
  networkLayer:
    'anwendungsschicht,bitübertragungsschicht,darstellungsschicht,internetschicht,netzzugangsschicht,sicherungsschicht,sitzungsschicht,transportschicht,vermittlungsschicht',
  programmingParadigm:
    'deklarative programmierung,funktionale programmierung,imperative programmierung,logische programmierung,objektorientierte programmierung,prozedurale programmierung,strukturierte programmierung',
};
