import type { SubjectTaxonomy } from '../Taxonomy';

export const ORGANISMS: SubjectTaxonomy = `
Lebewesen=Organismus: Tier, Pflanze, Pilz, Bakterium=Bakterie, Archaee, Protist
(Lebewesen nach Zellzahl): Einzeller, Vielzeller=Mehrzeller
(taxonomische Rangstufe): Art=Spezies, Gattung, Familie, Ordnung, Klasse, Stamm, Reich, Domäne
Tier: Wirbeltier=Vertebrat, Wirbelloser=wirbelloses Tier=Invertebrat
Wirbeltier: Fisch, Amphibie=Lurch, Reptil=Kriechtier, Vogel, Säugetier=Säuger
wirbelloses Tier: Gliederfüßer=Arthropode, Weichtier=Molluske, Ringelwurm=Annelide, Plattwurm, Fadenwurm=Nematode, Nesseltier, Schwamm, Stachelhäuter
Gliederfüßer: Insekt, Spinnentier, Krebstier, Tausendfüßer
Insekt: Käfer, Schmetterling=Falter, Biene, Ameise, Wespe, Fliege, Mücke, Libelle, Heuschrecke, Termite, Wanze, Blattlaus, Floh, Hummel
Spinnentier: Spinne, Skorpion, Milbe, Weberknecht
Weichtier: Schnecke, Muschel, Kopffüßer=Tintenfisch
Nesseltier: Qualle, Koralle, Seeanemone, Süßwasserpolyp
Stachelhäuter: Seestern, Seeigel, Seegurke
Fisch: Knochenfisch, Knorpelfisch
Fisch: Karpfen, Forelle, Lachs, Hecht, Aal, Hering, Kabeljau=Dorsch, Thunfisch, Hai, Rochen, Barsch, Stichling, Quastenflosser
Amphibie: Frosch, Kröte, Molch, Salamander, Unke
Reptil: Schlange, Eidechse, Schildkröte, Krokodil, Chamäleon, Dinosaurier
Vogel: Amsel, Meise, Fink, Sperling=Spatz, Specht, Taube, Schwalbe, Storch, Adler, Bussard, Falke, Eule, Ente, Gans, Huhn, Pinguin, Kuckuck, Möwe, Krähe, Papagei
(Vogel nach Zugverhalten): Zugvogel, Standvogel, Strichvogel
Säugetier: Kloakentier, Beuteltier, Plazentatier=höheres Säugetier
Säugetier: Primat, Raubtier, Nagetier, Paarhufer, Unpaarhufer, Wal, Fledermaus, Rüsseltier, Beuteltier
Raubtier: Wolf, Fuchs, Bär, Luchs, Löwe, Tiger, Leopard, Gepard, Marder, Dachs, Robbe, Hyäne
Nagetier: Maus, Ratte, Eichhörnchen, Biber, Hamster, Murmeltier, Meerschweinchen
Säugetier: Reh, Rothirsch, Wildschwein, Hase, Igel, Maulwurf, Fuchs, Wolf, Elefant, Giraffe, Zebra, Nashorn, Kamel, Känguru, Delfin=Delphin
(domestiziertes Tier): Hund, Katze, Pferd, Rind, Schwein, Schaf, Ziege, Huhn, Esel, Kaninchen
Primat: Mensch, Schimpanse, Bonobo, Gorilla, Orang-Utan, Gibbon, Pavian, Makak, Lemur
(Vor- und Frühmensch): Australopithecus, Homo habilis, Homo erectus, Homo heidelbergensis, Neandertaler=Homo neanderthalensis, Homo sapiens, Denisova-Mensch, Ardipithecus
(ausgestorbenes Tier): Mammut, Archaeopteryx=Urvogel, Trilobit, Ammonit, Tyrannosaurus, Ichthyosaurier, Flugsaurier, Säbelzahnkatze
(Tier nach Ernährung): Pflanzenfresser=Herbivore, Fleischfresser=Karnivore=Carnivore, Allesfresser=Omnivore, Aasfresser, Filtrierer
(Jungtier nach Entwicklung): Nesthocker, Nestflüchter, Tragling
(Stadium der Metamorphose): Ei, Larve, Puppe, Imago
Larve: Raupe, Made, Kaulquappe, Engerling
(Kaste im Bienenstaat): Königin, Arbeiterin, Drohn=Drohne
(Körperabschnitt der Insekten): Kopf, Thorax=Brust, Abdomen=Hinterleib
Atmungsorgan: Lunge, Kieme, Trachee
Körperbedeckung: Fell, Gefieder=Federkleid, Schuppe, Panzer
(Körperanhang): Flosse, Flügel, Fühler=Antenne, Tentakel, Schwanz, Rüssel, Schnabel, Kralle, Huf
Skelett: Außenskelett=Exoskelett, Innenskelett=Endoskelett, Hydroskelett
(Magen der Wiederkäuer): Pansen, Netzmagen, Blättermagen, Labmagen
(Überwinterung): Winterschlaf, Winterruhe, Winterstarre=Kältestarre, Vogelzug
Verhalten: Balz, Brutpflege, Revierverhalten=Territorialverhalten, Nahrungssuche, Fluchtverhalten, Imponierverhalten
(Tiergemeinschaft): Herde, Rudel, Schwarm, Kolonie, Insektenstaat
(Schutzanpassung): Mimikry, Mimese, Warnfärbung=Warntracht, Tarnfärbung
Pflanze: Moos, Farn=Farnpflanze, Samenpflanze, Grünalge
Samenpflanze: Nacktsamer=Gymnosperme, Bedecktsamer=Angiosperme
Bedecktsamer: Einkeimblättrige=Monokotyle, Zweikeimblättrige=Dikotyle
Pflanzenfamilie: Korbblütler, Kreuzblütler, Lippenblütler, Schmetterlingsblütler, Rosengewächs, Süßgras, Doldenblütler, Nachtschattengewächs, Orchidee
(Wuchsform): Baum, Strauch, Kraut, Gras, Liane, Epiphyt
Baum: Laubbaum, Nadelbaum=Konifere
Laubbaum: Buche=Rotbuche, Eiche, Birke, Ahorn, Linde, Esche, Erle, Pappel, Ulme, Kastanie, Hainbuche
Nadelbaum: Fichte, Tanne, Kiefer=Föhre, Lärche, Eibe, Douglasie, Zirbe=Arve
Blume: Tulpe, Rose, Sonnenblume, Löwenzahn, Gänseblümchen, Schneeglöckchen, Buschwindröschen, Krokus, Mohn
Alge: Grünalge, Braunalge, Rotalge, Kieselalge=Diatomee
Einzeller: Amöbe, Pantoffeltierchen=Paramecium, Euglena=Augentierchen, Plasmodium, Chlamydomonas
Pilz: Ständerpilz, Schlauchpilz, Jochpilz
Pilz: Champignon, Steinpilz, Fliegenpilz, Knollenblätterpilz, Pfifferling, Trüffel
(Teil eines Pilzes): Myzel=Mycel, Fruchtkörper, Spore, Lamelle
Pflanzenorgan: Wurzel, Sprossachse=Stängel, Blatt=Laubblatt, Blüte, Frucht, Samen
(Teil der Blüte): Kelchblatt, Kronblatt, Staubblatt, Fruchtblatt, Blütenboden
(Teil des Stempels): Narbe, Griffel, Fruchtknoten
(Teil des Blattes): Epidermis, Kutikula=Cuticula, Palisadengewebe, Schwammgewebe, Spaltöffnung=Stoma, Leitbündel
Pflanzengewebe: Xylem, Phloem, Kambium, Parenchym, Kollenchym, Sklerenchym, Epidermis, Endodermis
(Teil des Baumstamms): Borke, Bast, Kambium, Splintholz, Kernholz, Mark
(Teil des Samens): Samenschale, Keimblatt, Keimwurzel, Endosperm=Nährgewebe
Speicherorgan: Knolle, Zwiebel, Rhizom=Wurzelstock, Rübe
Frucht: Beere, Steinfrucht, Nuss, Hülse, Schote, Kapsel, Sammelfrucht
Bestäubung: Windbestäubung, Insektenbestäubung, Selbstbestäubung
(Vorgang im Pflanzenleben): Keimung, Bestäubung, Befruchtung, Samenverbreitung, Transpiration, Photosynthese=Fotosynthese, Laubfall
Pflanzenhormon=Phytohormon: Auxin, Gibberellin, Cytokinin, Abscisinsäure, Ethylen
(Reizbewegung): Tropismus, Nastie, Taxis
Tropismus: Phototropismus=Fototropismus, Gravitropismus=Geotropismus, Chemotropismus, Thigmotropismus
(Pflanze nach Wasserbedarf): Xerophyt=Trockenpflanze, Hygrophyt=Feuchtpflanze, Hydrophyt=Wasserpflanze, Mesophyt
(Pflanze nach Photosynthesetyp): C3-Pflanze, C4-Pflanze, CAM-Pflanze
(Generation der Pflanzen): Sporophyt, Gametophyt
Fortpflanzung=Reproduktion: geschlechtliche Fortpflanzung=sexuelle Fortpflanzung, ungeschlechtliche Fortpflanzung=asexuelle Fortpflanzung
ungeschlechtliche Fortpflanzung: Knospung, Zweiteilung, Sporenbildung, Fragmentierung
(Kennzeichen des Lebens): Stoffwechsel, Wachstum, Fortpflanzung, Reizbarkeit, Bewegung
Evolutionsfaktor: Mutation, Rekombination, Selektion=Auslese, Gendrift=genetische Drift, Genfluss, Isolation
Selektion: natürliche Selektion=natürliche Auslese, künstliche Selektion=Zuchtwahl
Selektion: stabilisierende Selektion, gerichtete Selektion=transformierende Selektion, disruptive Selektion=aufspaltende Selektion
Gendrift: Flaschenhalseffekt, Gründereffekt
Artbildung=Speziation: allopatrische Artbildung, sympatrische Artbildung, parapatrische Artbildung
Isolation: geografische Isolation=geographische Isolation, ökologische Isolation, zeitliche Isolation, ethologische Isolation, mechanische Isolation
(Muster der Evolution): Konvergenz, Divergenz, Koevolution=Coevolution, adaptive Radiation, Massenaussterben
(Beleg der Evolution): Homologie, Analogie, Rudiment, Atavismus, Fossil, Brückentier
Evolutionstheorie: Darwinismus, Lamarckismus, synthetische Evolutionstheorie
(Entwicklung): Ontogenese=Individualentwicklung, Phylogenese=Stammesgeschichte
(ökologische Ebene): Individuum, Population, Biozönose=Lebensgemeinschaft, Ökosystem, Biom, Biosphäre
(Teil des Ökosystems): Biotop=Lebensraum, Biozönose
Ökosystem: Wald, Wiese, See, Moor, Fließgewässer, Korallenriff, Wattenmeer, Wüste, Hecke
Wald: Laubwald, Nadelwald, Mischwald, Regenwald, Mangrovenwald
(Schicht des Waldes): Baumschicht, Strauchschicht, Krautschicht, Moosschicht, Wurzelschicht
(Schicht des Sees): Epilimnion, Metalimnion=Sprungschicht, Hypolimnion
(Zone eines Gewässers): Litoral=Uferzone, Pelagial=Freiwasserzone, Profundal
(Lebensgemeinschaft im Wasser): Phytoplankton, Zooplankton, Nekton, Benthos
(Rolle im Ökosystem): Produzent=Erzeuger, Konsument, Destruent=Zersetzer=Reduzent
Konsument: Primärkonsument, Sekundärkonsument, Tertiärkonsument
(Beziehung zwischen Arten): Symbiose=Mutualismus, Parasitismus, Konkurrenz, Prädation=Räuber-Beute-Beziehung, Kommensalismus
(Rolle in einer Artbeziehung): Räuber=Prädator=Fressfeind, Beute=Beutetier, Wirt, Parasit=Schmarotzer, Symbiont, Konkurrent
Parasit: Bandwurm, Zecke, Laus, Floh, Spulwurm, Leberegel, Mistel
Umweltfaktor: abiotischer Faktor, biotischer Faktor
abiotischer Faktor: Temperatur, Licht, Feuchtigkeit, Salzgehalt, pH-Wert, Wind
(Bereich der Toleranzkurve): Optimum, Minimum, Maximum, Pessimum
(ökologische Regel): Bergmannsche Regel, Allensche Regel, Lotka-Volterra-Regel, Konkurrenzausschlussprinzip, Minimumgesetz
(Fortpflanzungsstrategie): r-Strategie, K-Strategie
(Art nach ökologischer Rolle): Pionierart, Schlüsselart, Zeigerart=Bioindikator, Neobiont, Endemit, Kulturfolger
Stoffkreislauf: Kohlenstoffkreislauf, Stickstoffkreislauf, Phosphorkreislauf, Wasserkreislauf, Schwefelkreislauf
(Schritt des Stickstoffkreislaufs): Stickstofffixierung, Nitrifikation, Denitrifikation, Ammonifikation
Biodiversität=biologische Vielfalt: Artenvielfalt, genetische Vielfalt, Ökosystemvielfalt
Biologie: Botanik, Zoologie, Ökologie, Genetik, Mikrobiologie, Physiologie, Zellbiologie=Zytologie, Evolutionsbiologie, Verhaltensbiologie=Ethologie, Taxonomie
Symbiose: Mykorrhiza, Flechte, Putzsymbiose, Endosymbiose
Parasit: Ektoparasit=Außenparasit, Endoparasit=Innenparasit
Wirt: Endwirt, Zwischenwirt, Fehlwirt
Konkurrenz: innerartliche Konkurrenz=intraspezifische Konkurrenz, zwischenartliche Konkurrenz=interspezifische Konkurrenz
(Art nach Nischenbreite): Generalist, Spezialist
(Tier nach Körpertemperatur): gleichwarmes Tier=Warmblüter, wechselwarmes Tier=Kaltblüter
(Größe einer Population): Geburtenrate, Sterberate, Populationsdichte, Wachstumsrate, Umweltkapazität
(Stadium der Sukzession): Pionierstadium, Folgestadium, Klimaxstadium
Artkonzept=Artbegriff: biologischer Artbegriff, morphologischer Artbegriff, phylogenetischer Artbegriff
(Gruppe im Stammbaum): Monophylum, Paraphylum, Polyphylum
Metamorphose: vollständige Verwandlung=Holometabolie, unvollständige Verwandlung=Hemimetabolie
Befruchtung: innere Befruchtung, äußere Befruchtung
(Teil des Vogeleis): Dotter=Eigelb, Eiklar, Kalkschale, Hagelschnur, Keimscheibe, Luftkammer
Flosse: Rückenflosse, Schwanzflosse, Brustflosse, Bauchflosse, Afterflosse
Feder: Daune, Deckfeder, Schwungfeder, Steuerfeder
(Tier nach Gangart): Sohlengänger, Zehengänger, Zehenspitzengänger
Gebiss: Raubtiergebiss, Nagetiergebiss, Pflanzenfressergebiss, Allesfressergebiss, Insektenfressergebiss
Auge: Linsenauge, Facettenauge=Komplexauge, Grubenauge, Lochkameraauge, Punktauge
Wal: Blauwal, Buckelwal, Pottwal, Schwertwal=Orca, Schweinswal
Wurzel: Hauptwurzel, Seitenwurzel, Luftwurzel, Atemwurzel
(Baum nach Wurzelsystem): Flachwurzler, Tiefwurzler, Herzwurzler
Blütenstand: Ähre, Traube, Rispe, Dolde, Kolben, Körbchen
Insekt: Hautflügler, Zweiflügler, Käfer, Schmetterling, Schnabelkerfe, Libelle, Eintagsfliege, Schabe
Käfer: Marienkäfer, Maikäfer, Borkenkäfer, Kartoffelkäfer, Hirschkäfer, Laufkäfer
Schmetterling: Birkenspanner, Kohlweißling, Tagpfauenauge, Zitronenfalter, Schwalbenschwanz, Seidenspinner
Krebstier: Flusskrebs, Hummer, Garnele, Krabbe, Wasserfloh, Assel, Krill
(Bodentier): Regenwurm, Assel, Springschwanz, Milbe, Tausendfüßer, Fadenwurm
Vogel: Singvogel, Greifvogel, Eule, Hühnervogel, Laufvogel, Entenvogel
Singvogel: Amsel, Meise, Fink, Sperling, Schwalbe, Krähe, Rotkehlchen, Nachtigall, Lerche, Zaunkönig, Elster
Greifvogel: Adler, Bussard, Habicht, Sperber, Milan, Geier
Paarhufer: Rind, Schaf, Ziege, Schwein, Hirsch, Giraffe, Kamel, Flusspferd, Gämse, Steinbock, Antilope, Lama
Unpaarhufer: Pferd, Esel, Zebra, Nashorn, Tapir
Bär: Braunbär, Eisbär, Schwarzbär, Großer Panda
Beuteltier: Känguru, Koala, Wombat, Opossum, Beutelwolf
Schlange: Ringelnatter, Kreuzotter, Kobra, Python, Klapperschlange, Boa
Dinosaurier: Tyrannosaurus, Triceratops, Brachiosaurus, Stegosaurus, Velociraptor, Iguanodon, Plateosaurus
Strauch: Hasel, Holunder, Schlehe, Weißdorn, Brombeere, Heidelbeere, Wacholder
Wasserpflanze: Seerose, Schilf, Rohrkolben, Wasserpest, Wasserlinse, Seegras
(Sporenpflanze): Moos, Farn, Schachtelhalm, Bärlapp
Heilpflanze: Kamille, Pfefferminze, Salbei, Baldrian, Johanniskraut, Arnika, Fingerhut
Gewürz: Pfeffer, Zimt, Muskat, Nelke, Safran, Vanille, Ingwer
Bestäuber: Biene, Hummel, Schmetterling, Schwebfliege, Kolibri, Fledermaus
(Großgruppe der Lebewesen): Tier, Pflanze, Pilz, Bakterium, Archaeen=Archaee, Alge, Flechte, Protozoen=Urtierchen
(Tiergruppe): Säugetier=Säuger, Vogel, Fisch, Reptil=Kriechtier, Amphibie=Lurch, Insekt, Spinne, Krebstier, Schnecke, Muschel, Wurm, Qualle, Schwamm, Koralle, Tintenfisch
Tier: Hund, Katze, Pferd, Rind, Schwein, Schaf, Ziege, Maus, Ratte, Wolf, Fuchs, Hase, Reh, Hirsch, Bär, Löwe, Elefant, Affe, Wal, Robbe, Fledermaus, Huhn, Frosch, Schlange, Biene, Ameise, Hai
(Pflanzengruppe): Moos, Farn, Nacktsamer, Bedecktsamer=Blütenpflanze, Schachtelhalm, Bärlapp, Grünalge
Landpflanze: Moos, Farn, Samenpflanze
(Teil einer Pflanze): Wurzel, Blatt, Blüte, Frucht, Samen, Stängel=Stengel, Rinde, Knospe, Ast=Zweig, Pollen, Knolle, Dorn
(Struktur eines Pilzes oder Mooses): Hyphe, Spore, Fruchtkörper, Gametangium=Gametangien, Sporangium, Rhizoid
(Körperteil eines Tieres): Flügel, Schnabel, Schwanz, Flosse, Kieme, Fühler=Antenne, Kralle, Fell, Feder, Schuppe, Panzer, Horn, Huf, Rüssel, Stachel
Lebensraum=Habitat: Wald, Wiese, Meer, See, Fluss, Moor, Wüste, Steppe, Savanne, Gebirge, Höhle, Tundra, Acker
(Vorgang der Evolution): Mutation, Selektion=Auslese, Gendrift, Isolation, Rekombination, Artbildung, Aussterben, Genfluss, Domestikation, Hybridisierung
(Lebensäußerung): Fortpflanzung=Vermehrung=Reproduktion, Wachstum, Ernährung=Nahrungsaufnahme, Atmung, Ausscheidung=Exkretion, Fortbewegung, Reizbarkeit, Kommunikation
(Verhalten von Tieren): Balz, Brutpflege, Nahrungssuche, Revierverteidigung, Nestbau, Winterschlaf, Vogelzug, Flucht, Tarnung, Körperpflege
(Ressource oder Bedingung): Licht=Sonnenlicht, Wasser, Temperatur, Nahrung, Sauerstoff, Wind, Salzgehalt, pH-Wert, Boden
(Gefährdung von Arten): Lebensraumverlust, Klimawandel, Überfischung, Wilderei, Umweltverschmutzung, invasive Art, Überdüngung
(Teilgebiet der Biologie): Systematik=Taxonomie, Genetik, Ökologie, Physiologie, Morphologie, Zellbiologie, Verhaltensbiologie=Ethologie, Evolutionsbiologie, Neurobiologie, Immunologie, Biochemie
Taxon=Taxa: Art=Spezies, Unterart, Gattung, Untergattung, Familie, Ordnung, Klasse, Stamm
(Begriff der Ökologie): Nahrungskette, ökologische Nische, Stoffkreislauf, Energiefluss, Sukzession, Biodiversität=biologische Vielfalt, Biomasse
Pilz: Speisepilz, Giftpilz, Schimmelpilz, Hefe
Wiederkäuer: Rind, Schaf, Ziege, Hirsch, Giraffe
(Partner im Parasitismus): Wirt=Wirtsorganismus, Parasit=Schmarotzer
(Merkmal einer Art): Körpergröße, Gewicht, Färbung, Lebenserwartung, Verbreitungsgebiet=Areal, Nahrung, Sozialverhalten, Tragzeit, Gebiss
(Nahrung von Tieren): Gras, Samen, Frucht, Nektar, Aas, Insekt, Plankton, Fisch, Wurzel, Blatt
(Tier nach Geschlecht und Alter): Männchen, Weibchen, Jungtier=Junges
(Behausung eines Tieres): Nest, Bau, Höhle, Bienenstock, Kokon
(Gewebe oder Zelle der Pflanze): Epidermis, Xylem, Phloem, Kambium, Palisadengewebe, Schwammgewebe, Spaltöffnung=Stoma, Wurzelhaar, Kutikula=Cuticula, Endodermis
(Stoff einer Pflanze): Cellulose=Zellulose, Stärke, Lignin, Chlorophyll, Harz, Nektar, Gerbstoff, ätherisches Öl, Alkaloid, Wachs
(Nährelement der Pflanze): Stickstoff, Phosphor, Kalium, Magnesium, Calcium, Schwefel, Eisen
(Meeresbewohner): Wal, Robbe, Hai, Hering, Kabeljau=Dorsch, Qualle, Koralle, Muschel, Seestern, Krill, Tintenfisch, Meeresschildkröte, Scholle
(Schritt der Menschwerdung): aufrechter Gang=Bipedie, Werkzeuggebrauch, Feuergebrauch, Sprache, Gehirnvergrößerung
(Verwandtschaftsgruppe): Schwestergruppe, Außengruppe, Stammgruppe, Kronengruppe
(Maßnahme des Artenschutzes): Schutzgebiet, Wiederansiedlung=Auswilderung, Renaturierung, Jagdverbot, Nachzucht, Biotopverbund
(Stadium im Leben eines Tieres): Ei, Embryo, Larve, Puppe, Imago
`;
