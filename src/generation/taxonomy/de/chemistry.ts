import type { SubjectTaxonomy } from '../Taxonomy';

export const CHEMISTRY: SubjectTaxonomy = `
chemisches Element=Element: Metall, Halbmetall, Nichtmetall
Metall: Eisen, Kupfer, Zink, Zinn, Blei, Aluminium, Gold, Silber, Platin, Quecksilber, Nickel, Chrom, Mangan, Cobalt=Kobalt, Titan, Wolfram, Magnesium, Natrium, Kalium, Calcium=Kalzium, Lithium, Uran, Cadmium
Nichtmetall: Wasserstoff, Sauerstoff, Stickstoff, Kohlenstoff, Schwefel, Phosphor, Chlor, Fluor, Brom, Iod=Jod, Selen, Helium
Halbmetall: Bor, Silicium=Silizium, Germanium, Arsen, Antimon, Tellur
Alkalimetall: Lithium, Natrium, Kalium, Rubidium, Caesium=Cäsium, Francium
Erdalkalimetall: Beryllium, Magnesium, Calcium, Strontium, Barium, Radium
Halogen: Fluor, Chlor, Brom, Iod, Astat
Edelgas: Helium, Neon, Argon, Krypton, Xenon, Radon
Edelmetall: Gold, Silber, Platin, Palladium, Iridium, Rhodium
Actinoid: Uran, Plutonium, Thorium, Americium, Neptunium
(Elementgruppe): Alkalimetall, Erdalkalimetall, Halogen, Edelgas, Chalkogen, Übergangsmetall, Lanthanoid, Actinoid
Metall: Leichtmetall, Schwermetall
(Gliederung des Periodensystems): Hauptgruppe, Nebengruppe, Periode
Legierung: Stahl, Bronze, Messing, Amalgam, Gusseisen, Lötzinn, Neusilber
(Modifikation des Kohlenstoffs): Diamant, Graphit=Grafit, Fulleren, Graphen
(Baustein des Atoms): Proton, Neutron, Elektron
(Bereich des Atoms): Atomkern, Atomhülle=Elektronenhülle
Teilchen: Atom, Molekül, Ion, Elektron, Radikal
Ion: Kation, Anion, Zwitterion
Anion: Chlorid=Chlorid-Ion, Sulfat=Sulfat-Ion, Nitrat=Nitrat-Ion, Carbonat=Karbonat, Phosphat, Hydroxid=Hydroxid-Ion=Hydroxidion, Sulfid, Nitrit, Fluorid, Bromid, Iodid, Acetat, Hydrogencarbonat, Cyanid
Kation: Oxonium-Ion=Oxoniumion=Hydronium-Ion, Ammonium=Ammonium-Ion, Natrium-Ion=Natriumion, Kalium-Ion=Kaliumion, Calcium-Ion=Calciumion, Magnesium-Ion=Magnesiumion
(Isotop des Wasserstoffs): Protium, Deuterium, Tritium
Atommodell: Kugelmodell, Rosinenkuchenmodell, Kern-Hülle-Modell, Schalenmodell, Orbitalmodell
Orbital: s-Orbital, p-Orbital, d-Orbital, f-Orbital
Schale=Elektronenschale: K-Schale, L-Schale, M-Schale, N-Schale
Quantenzahl: Hauptquantenzahl, Nebenquantenzahl, Magnetquantenzahl, Spinquantenzahl
(Kenngröße eines Atoms): Ordnungszahl=Kernladungszahl=Protonenzahl, Massenzahl=Nukleonenzahl, Elektronegativität, Ionisierungsenergie, Atomradius, Elektronenaffinität, Oxidationszahl=Oxidationsstufe
chemische Bindung: Ionenbindung=ionische Bindung, Atombindung=kovalente Bindung=Elektronenpaarbindung, Metallbindung=metallische Bindung, Wasserstoffbrücke=Wasserstoffbrückenbindung, Van-der-Waals-Kraft=Van-der-Waals-Wechselwirkung, Dipol-Dipol-Wechselwirkung
Atombindung: Einfachbindung, Doppelbindung, Dreifachbindung
Atombindung: Peptidbindung, Esterbindung, glykosidische Bindung=glycosidische Bindung, Disulfidbrücke
Gitter=Kristallgitter: Ionengitter, Metallgitter, Molekülgitter, Atomgitter
chemische Formel: Summenformel, Strukturformel, Verhältnisformel, Skelettformel
Aggregatzustand: Feststoff=Festkörper, Flüssigkeit, Gas, Plasma
Phasenübergang: Schmelzen, Erstarren=Gefrieren, Verdampfen=Verdampfung, Kondensation=Kondensieren, Sublimation=Sublimieren, Resublimation
Stoff: Element, chemische Verbindung=Verbindung, Gemisch=Stoffgemisch
Gemisch: Lösung, Suspension, Emulsion, Aerosol, Schaum, Legierung, Gemenge, Gel
Trennverfahren: Destillation, Filtration=Filtrieren, Extraktion, Chromatographie=Chromatografie, Sedimentation, Zentrifugation=Zentrifugieren, Dekantieren, Eindampfen, Kristallisation, Adsorption, Sieben
Chromatographie: Papierchromatographie, Dünnschichtchromatographie, Gaschromatographie, Säulenchromatographie, HPLC
Analyseverfahren: Titration=Maßanalyse, Gravimetrie, Photometrie=Fotometrie, Massenspektrometrie, NMR-Spektroskopie, IR-Spektroskopie=Infrarotspektroskopie, Röntgenstrukturanalyse, Elementaranalyse
Nachweisreaktion: Knallgasprobe, Glimmspanprobe, Kalkwasserprobe, Fehling-Probe, Tollens-Probe=Silberspiegelprobe, Biuret-Reaktion, Flammenfärbung, Iod-Stärke-Reaktion
Stoffeigenschaft: Dichte, Schmelzpunkt=Schmelztemperatur, Siedepunkt=Siedetemperatur, Löslichkeit, Leitfähigkeit, Härte, Viskosität=Zähigkeit, Brennbarkeit, Farbe, Geruch, Verformbarkeit, Oberflächenspannung
(stöchiometrische Größe): Stoffmenge, molare Masse=Molmasse, molares Volumen=Molvolumen, Konzentration, Teilchenzahl, Massenanteil, Ausbeute
chemische Reaktion=Reaktion: Redoxreaktion, Säure-Base-Reaktion=Protolyse, Fällungsreaktion=Fällung, Komplexbildung, Polymerisation, Hydrolyse
(Teilreaktion): Oxidation, Reduktion
(Reaktion nach Energieumsatz): exotherme Reaktion, endotherme Reaktion
(Richtung der Reaktion): Hinreaktion, Rückreaktion
(organischer Reaktionstyp): Addition, Substitution, Eliminierung, Umlagerung, Kondensation
(organische Reaktion): Veresterung, Verseifung, Hydrierung, Dehydrierung, Halogenierung, Nitrierung, Sulfonierung, Alkylierung, Hydratisierung, Decarboxylierung
Substitution: nukleophile Substitution=nucleophile Substitution, elektrophile Substitution, radikalische Substitution
Polyreaktion: Kettenpolymerisation, Polykondensation, Polyaddition
(Schritt einer Kettenreaktion): Kettenstart=Startreaktion, Kettenwachstum=Kettenfortpflanzung, Kettenabbruch=Abbruchreaktion
(Teilnehmer einer Reaktion): Edukt=Ausgangsstoff=Reaktant, Reaktionsprodukt=Produkt, Katalysator, Zwischenprodukt, Lösungsmittel=Lösemittel, Inhibitor
(Rolle in einer Reaktion): Oxidationsmittel=Elektronenakzeptor, Reduktionsmittel=Elektronendonator, Protonendonator, Protonenakzeptor
(reaktives Teilchen): Nukleophil=Nucleophil, Elektrophil, Radikal
Stoffklasse: Säure, Base, Salz, Oxid, Metall
Säure: Salzsäure=Chlorwasserstoffsäure, Schwefelsäure, Salpetersäure, Phosphorsäure, Kohlensäure, Essigsäure, Flusssäure, schweflige Säure, Blausäure, Zitronensäure
Carbonsäure: Ameisensäure=Methansäure, Essigsäure=Ethansäure, Propionsäure=Propansäure, Buttersäure=Butansäure, Milchsäure, Zitronensäure=Citronensäure, Oxalsäure, Benzoesäure, Weinsäure, Salicylsäure
Base: Natronlauge=Natriumhydroxid=Ätznatron, Kalilauge=Kaliumhydroxid, Ammoniak, Calciumhydroxid=Löschkalk, Bariumhydroxid, Magnesiumhydroxid
Salz: Natriumchlorid=Kochsalz, Calciumcarbonat=Kalziumkarbonat=Kalk, Calciumsulfat=Gips, Natriumcarbonat=Soda, Natriumhydrogencarbonat=Natron, Kaliumnitrat, Kupfersulfat, Silbernitrat, Silberchlorid, Kaliumpermanganat, Ammoniumchlorid, Bariumsulfat, Kaliumchlorid, Ammoniumnitrat
Oxid: Eisenoxid, Aluminiumoxid, Kupferoxid, Magnesiumoxid, Calciumoxid=Branntkalk, Siliciumdioxid=Siliziumdioxid, Titandioxid, Zinkoxid
Gas: Sauerstoff, Stickstoff, Wasserstoff, Kohlenstoffdioxid=Kohlendioxid=CO2, Kohlenstoffmonoxid=Kohlenmonoxid=Kohlenstoffmonooxid, Methan, Ammoniak, Chlor, Schwefeldioxid, Schwefelwasserstoff, Ozon, Stickstoffdioxid, Chlorwasserstoff, Argon, Wasserdampf, Helium
Indikator: Lackmus, Phenolphthalein, Bromthymolblau, Methylorange, Universalindikator, Rotkohlsaft
organische Verbindung: Kohlenwasserstoff, Alkohol, Aldehyd=Alkanal, Keton=Alkanon, Carbonsäure, Ester, Ether, Amin, Amid, Halogenalkan, Thiol
Kohlenwasserstoff: Alkan, Alken=Olefin, Alkin, Aromat, Cycloalkan
Alkan: Methan, Ethan, Propan, Butan, Pentan, Hexan, Heptan, Octan=Oktan, Nonan, Decan
(ungesättigter Kohlenwasserstoff): Ethen=Ethylen, Propen=Propylen, Buten, Butadien, Ethin=Acetylen, Isopren
Aromat: Benzol=Benzen, Toluol, Phenol, Anilin, Naphthalin, Styrol, Xylol, Pyridin
Alkohol: Methanol, Ethanol=Ethylalkohol, Propanol, Butanol, Glycerin=Glyzerin=Glycerol, Glykol=Ethylenglycol, Sorbit
Carbonylverbindung: Formaldehyd=Methanal, Acetaldehyd=Ethanal, Aceton=Propanon, Benzaldehyd, Butanon
Lösungsmittel: Wasser, Ethanol, Aceton, Diethylether, Chloroform=Trichlormethan, Hexan, Toluol
funktionelle Gruppe: Hydroxygruppe=Hydroxylgruppe=OH-Gruppe, Carboxygruppe=Carboxylgruppe, Carbonylgruppe, Aminogruppe, Estergruppe, Nitrogruppe, Phosphatgruppe, Methylgruppe
Isomerie: Konstitutionsisomerie=Strukturisomerie, Stereoisomerie
Isomer: Enantiomer, Diastereomer, Konstitutionsisomer, Tautomer, Konformer
(Molekül nach Kettenlänge): Monomer, Dimer, Oligomer, Polymer
Kunststoff=Plastik: Thermoplast, Duroplast=Duromer, Elastomer
Kunststoff: Polyethylen=PE, Polypropylen=PP, Polyvinylchlorid=PVC, Polystyrol, Polyethylenterephthalat=PET, Polyamid=Nylon, Polyurethan, Polytetrafluorethylen=PTFE=Teflon, Polycarbonat, Silikon
(Erdölfraktion): Benzin, Kerosin, Diesel, Heizöl, Schweröl, Bitumen, Schmieröl, Flüssiggas
(technisches Verfahren): Haber-Bosch-Verfahren, Ostwald-Verfahren, Kontaktverfahren, Solvay-Verfahren, Hochofenprozess, Chloralkali-Elektrolyse, Schmelzflusselektrolyse, Cracken, Fischer-Tropsch-Synthese, Dampfreformierung
(Teil einer elektrochemischen Zelle): Anode, Kathode=Katode, Elektrolyt, Salzbrücke, Diaphragma, Separator
galvanische Zelle=galvanisches Element: Daniell-Element, Bleiakkumulator=Bleiakku, Lithium-Ionen-Akku=Lithium-Ionen-Akkumulator, Brennstoffzelle, Alkali-Mangan-Batterie, Zink-Kohle-Batterie
(elektrochemischer Vorgang): Elektrolyse, Korrosion, Passivierung, Dissoziation, Hydratation
(energetische Größe): Enthalpie, Entropie, Gibbs-Energie=freie Enthalpie, innere Energie, Aktivierungsenergie, Gitterenergie, Bindungsenergie
(Kenngröße des Gleichgewichts): pH-Wert, pKs-Wert, pOH-Wert, Löslichkeitsprodukt, Ionenprodukt, Gleichgewichtskonstante, Redoxpotential=Redoxpotenzial
(Einflussgröße einer Reaktion): Temperatur, Druck, Konzentration, Zerteilungsgrad, Katalysator
(Gesetz der Chemie): Massenwirkungsgesetz, Prinzip von Le Chatelier=Prinzip vom kleinsten Zwang, Satz von Hess, Oktettregel=Edelgasregel, Pauli-Prinzip, Hundsche Regel, RGT-Regel, Nernst-Gleichung, Arrhenius-Gleichung, Massenerhaltungssatz
Katalyse: homogene Katalyse, heterogene Katalyse, Biokatalyse, Autokatalyse
Laborgerät: Reagenzglas, Becherglas, Erlenmeyerkolben, Rundkolben, Messzylinder, Pipette, Bürette, Trichter, Bunsenbrenner=Gasbrenner, Mörser, Tiegel, Petrischale, Spatel, Stativ
Zusatzstoff: Emulgator, Konservierungsstoff=Konservierungsmittel, Farbstoff, Weichmacher, Antioxidans, Stabilisator, Aromastoff, Süßstoff
Chemie: anorganische Chemie, organische Chemie, physikalische Chemie, analytische Chemie, Biochemie, technische Chemie, theoretische Chemie
Übergangsmetall: Scandium, Titan, Vanadium, Chrom, Mangan, Eisen, Cobalt, Nickel, Kupfer, Molybdän, Zirconium=Zirkonium, Niob, Tantal, Ruthenium, Osmium
Lanthanoid: Lanthan, Cer, Neodym, Samarium, Europium, Gadolinium, Dysprosium, Ytterbium
Chalkogen: Sauerstoff, Schwefel, Selen, Tellur, Polonium
Radionuklid: Uran-235, Uran-238, Plutonium-239, Caesium-137=Cäsium-137, Iod-131, Strontium-90, Kohlenstoff-14=C-14, Kalium-40, Cobalt-60
Halogenwasserstoff: Fluorwasserstoff, Chlorwasserstoff, Bromwasserstoff, Iodwasserstoff
Stickoxid=Stickstoffoxid: Stickstoffmonoxid, Stickstoffdioxid, Distickstoffmonoxid=Lachgas, Distickstofftetroxid
Oxidationsmittel: Sauerstoff, Wasserstoffperoxid, Kaliumpermanganat, Kaliumdichromat, Ozon, Chlor, Kaliumchlorat
Erz: Hämatit, Magnetit, Bauxit, Bleiglanz=Galenit, Zinkblende=Sphalerit, Kupferkies=Chalkopyrit, Zinnober, Pechblende
(Struktur eines Feststoffs): Einkristall, Polykristall, amorpher Feststoff, Flüssigkristall
Lösung: gesättigte Lösung, ungesättigte Lösung, übersättigte Lösung
Lösung: saure Lösung, neutrale Lösung, alkalische Lösung=basische Lösung=Lauge
Gemisch: homogenes Gemisch, heterogenes Gemisch
(Säure-Base-Typ): starke Säure, schwache Säure, starke Base, schwache Base, Ampholyt
(Lösung bei der Titration): Maßlösung, Probelösung, Pufferlösung=Puffer
(Punkt der Titrationskurve): Äquivalenzpunkt, Halbäquivalenzpunkt, Neutralpunkt, Umschlagpunkt
(Phase der Chromatographie): stationäre Phase, mobile Phase
(Ergebnis einer Trennung): Filtrat, Destillat, Rückstand, Extrakt, Niederschlag
Elektronenpaar: bindendes Elektronenpaar, freies Elektronenpaar=nichtbindendes Elektronenpaar
Atombindung: Sigma-Bindung=σ-Bindung, Pi-Bindung=π-Bindung
Hybridisierung: sp-Hybridisierung, sp2-Hybridisierung, sp3-Hybridisierung
(Substituenteneffekt): induktiver Effekt=I-Effekt, mesomerer Effekt=M-Effekt, sterische Hinderung, Hyperkonjugation
(reaktive Zwischenstufe): Carbokation, Carbanion, Radikal, Carben
Alkohol: primärer Alkohol, sekundärer Alkohol, tertiärer Alkohol
Alkylgruppe: Methylgruppe, Ethylgruppe, Propylgruppe, Butylgruppe
(Teil eines Komplexes): Zentralatom=Zentralion, Ligand, Gegenion
Enthalpie: Bildungsenthalpie, Verbrennungsenthalpie, Lösungsenthalpie, Schmelzenthalpie=Schmelzwärme, Verdampfungsenthalpie=Verdampfungswärme, Hydratationsenthalpie
(Reaktion nach Ordnung): Reaktion nullter Ordnung, Reaktion erster Ordnung, Reaktion zweiter Ordnung
(Sonderfall der Redoxreaktion): Disproportionierung, Komproportionierung=Synproportionierung
Korrosionsschutz: Verzinken, Lackieren, Eloxieren, Opferanode, Verchromen
Tensid: anionisches Tensid, kationisches Tensid, nichtionisches Tensid, amphoteres Tensid
(Bestandteil von Waschmitteln): Tensid, Enthärter, Bleichmittel, Enzym, Duftstoff, optischer Aufheller
Farbstoff: Indigo, Azofarbstoff, Alizarin, Purpur, Triphenylmethanfarbstoff
Alkaloid: Koffein=Coffein, Nikotin, Morphin, Chinin, Atropin, Kokain, Strychnin
Sprengstoff: Dynamit, TNT=Trinitrotoluol, Schwarzpulver, Hexogen
(Voraussetzung der Verbrennung): Brennstoff, Sauerstoff, Zündtemperatur=Entzündungstemperatur
Löschmittel: Wasser, Löschschaum, Löschpulver, Kohlenstoffdioxid, Sand
(Eigenschaft eines Stoffes): Dichte, Schmelzpunkt=Schmelztemperatur=Gefrierpunkt, Siedepunkt=Siedetemperatur=Kondensationstemperatur, Löslichkeit, Härte, Farbe, Geruch, elektrische Leitfähigkeit, Wärmeleitfähigkeit, Viskosität, Reaktivität=Reaktionsfähigkeit, Brennbarkeit, Verformbarkeit, Giftigkeit=Toxizität, Lichtdurchlässigkeit, Dampfdruck, Glanz
(häufige Chemikalie): Wasser, Sauerstoff, Wasserstoff, Stickstoff, Kohlenstoffdioxid, Ammoniak, Methan, Chlor, Salzsäure, Schwefelsäure, Salpetersäure, Natronlauge, Natriumchlorid=Kochsalz, Ethanol, Essigsäure, Kohlenstoffmonoxid=Kohlenmonoxid=CO, Schwefeldioxid, Wasserstoffperoxid, Calciumcarbonat
(Größe eines Atoms): Atommasse, Ordnungszahl=Kernladungszahl=Protonenzahl, Massenzahl, Atomradius, Elektronegativität, Ionisierungsenergie, Elektronenaffinität, Wertigkeit=Valenz, Elektronenkonfiguration, Kernspin, Neutronenzahl
Atom: Wasserstoffatom=H-Atom=Wasserstoff-Atom, Kohlenstoffatom=C-Atom, Sauerstoffatom=O-Atom, Stickstoffatom=N-Atom, Chloratom, Schwefelatom, Metallatom
Molekül: Wassermolekül, Sauerstoffmolekül, Wasserstoffmolekül, Zuckermolekül, Stickstoffmolekül
Elektron: Valenzelektron=Außenelektron, Rumpfelektron
(chemischer oder physikalischer Vorgang): Verbrennung, Elektrolyse, Neutralisation, Fällung, Hydrolyse, Polymerisation, Destillation, Kristallisation, Verdampfung, Filtration, Dissoziation, Adsorption, Gärung, Hydrierung
(Größe einer Reaktion): Reaktionsgeschwindigkeit, Aktivierungsenergie, Gleichgewichtskonstante, Reaktionsenthalpie, Konzentration, Temperatur, Druck, Ausbeute, Stoffmenge, pH-Wert, Entropie
(Stoffgruppe): Säure, Base, Salz, Metall, Oxid, Alkohol, Ester, Aldehyd, Keton, Kohlenwasserstoff, Ether, Hydrid, Edelgas
chemische Verbindung: organische Verbindung, anorganische Verbindung
Kohlenstoffverbindung: organische Verbindung, Carbonat, Carbid
Metalloxid: Eisenoxid, Aluminiumoxid=Al2O3, Kupferoxid, Magnesiumoxid, Calciumoxid, Zinkoxid
Oxid: Metalloxid, Nichtmetalloxid
funktionelle Gruppe: Aldehydgruppe, Hydroxygruppe=Hydroxylgruppe=OH-Gruppe, Carboxygruppe=Carboxylgruppe, Aminogruppe, Ketogruppe, Estergruppe
Säure: Cyansäure, Blausäure, Kohlensäure, Phosphorsäure, Flusssäure
(Schreibweise der Chemie): Elementsymbol, Summenformel, Strukturformel, Reaktionsgleichung, Elektronenkonfiguration
(Behandlung im Labor): Erhitzen=Erwärmen, Abkühlen, Rühren, Verdünnen, Filtrieren, Eindampfen, Trocknen, Wiegen
Redoxreaktion: Thermitreaktion, Verbrennung, Knallgasreaktion, Korrosion
(Bezugsbedingung): Raumtemperatur=Zimmertemperatur, Normaldruck, absoluter Nullpunkt, Vakuum
(Energieinhalt eines Brennstoffs): Heizwert, Brennwert
Kristall: Salzkristall, Eiskristall, Zuckerkristall
chemisches Element: Wasserstoff, Sauerstoff, Kohlenstoff, Stickstoff, Schwefel, Phosphor, Chlor, Fluor, Natrium, Kalium, Calcium=Kalzium, Magnesium, Aluminium, Silicium=Silizium, Eisen, Kupfer, Zink, Silber, Gold, Blei, Quecksilber, Helium, Uran, Lithium, Brom, Iod=Jod
(Baustein der Materie): Atom, Molekül, Ion, Elektron, Proton, Neutron
(Anziehung zwischen Teilchen): Ionenbindung, Atombindung=kovalente Bindung=Elektronenpaarbindung, Metallbindung=metallische Bindung, Wasserstoffbrückenbindung=Wasserstoffbrücke, Van-der-Waals-Kraft, Dipol-Dipol-Wechselwirkung
(Verwendung eines Stoffes): Düngemittel, Lösungsmittel, Katalysator, Brennstoff, Farbstoff, Kühlmittel, Desinfektionsmittel, Bleichmittel, Sprengstoff, Schmiermittel, Konservierungsmittel, Bindemittel
(Erscheinungsform eines Stoffes): Pulver, Kristall, Schmelze, Dampf, Lösung, Gel, Schaum, Rauch
(Beobachtung bei einer Reaktion): Gasentwicklung, Farbumschlag=Farbänderung, Niederschlag, Erwärmung, Flamme, Geruch
(Art einer Verbindung nach Anion): Chlorid, Sulfat, Nitrat, Carbonat, Phosphat, Sulfid, Hydroxid, Oxid, Fluorid, Bromid, Acetat, Silicat=Silikat, Cyanid
(organische Chemikalie): Methan, Ethen=Ethylen, Benzol, Methanol, Ethanol, Aceton, Formaldehyd, Essigsäure, Glycerin, Harnstoff, Phenol, Glucose, Toluol, Chloroform
(Umwandlung von Zuckern): Mutarotation, Karamellisierung, Hydrolyse, Gärung
(Gefahr eines Stoffes): Entzündlichkeit, Giftigkeit, Ätzwirkung, Explosionsgefahr
Gleichgewicht: chemisches Gleichgewicht, thermisches Gleichgewicht, mechanisches Gleichgewicht
`;
