import type { SubjectTaxonomy } from '../Taxonomy';

export const EARTH_SCIENCE: SubjectTaxonomy = `
(Sphäre der Erde): Atmosphäre, Hydrosphäre, Lithosphäre, Biosphäre, Kryosphäre, Pedosphäre
(Schale der Erde): Erdkruste=Kruste, Erdmantel, Erdkern
(Schicht des Erdinneren): Lithosphäre, Asthenosphäre, unterer Mantel, äußerer Kern, innerer Kern
Erdkruste: ozeanische Kruste, kontinentale Kruste
Lithosphärenplatte=Kontinentalplatte=tektonische Platte: Eurasische Platte, Afrikanische Platte, Pazifische Platte, Nordamerikanische Platte, Südamerikanische Platte, Nazca-Platte, Indische Platte, Antarktische Platte
Urkontinent: Pangaea=Pangäa, Gondwana, Laurasia, Rodinia
Plattengrenze: divergierende Plattengrenze=divergente Plattengrenze, konvergierende Plattengrenze=konvergente Plattengrenze, Transformstörung=konservative Plattengrenze
(tektonischer Vorgang): Subduktion, Kollision, Ozeanbodenspreizung=Seafloor-Spreading, Faltung, Hebung, Senkung, Überschiebung
(tektonische Struktur): mittelozeanischer Rücken, Tiefseegraben=Tiefseerinne, Grabenbruch=Rift, Inselbogen, Hotspot, Faltengebirge, Verwerfung
Gebirge: Faltengebirge, Bruchschollengebirge, Vulkangebirge, Rumpfgebirge
Gebirgsbildung=Orogenese: kaledonische Gebirgsbildung, variszische Gebirgsbildung, alpidische Gebirgsbildung
(Ort eines Erdbebens): Epizentrum, Hypozentrum=Erdbebenherd
Erdbebenwelle=seismische Welle: P-Welle=Primärwelle, S-Welle=Sekundärwelle, Oberflächenwelle
Skala: Richterskala=Richter-Skala, Mercalliskala, Beaufortskala, Mohs-Skala, Fujita-Skala
Vulkan: Schildvulkan, Schichtvulkan=Stratovulkan, Schlackenkegel, Maar, Supervulkan
(Teil eines Vulkans): Krater, Schlot, Magmakammer, Caldera
(vulkanisches Förderprodukt): Lava, Asche=Vulkanasche, Bims=Bimsstein, Lapilli, vulkanische Bombe
(vulkanische Erscheinung): Geysir, Fumarole, Thermalquelle, Lahar, pyroklastischer Strom=Glutwolke, Lavastrom
Gestein: Magmatit=magmatisches Gestein=Erstarrungsgestein, Sedimentgestein=Ablagerungsgestein, Metamorphit=metamorphes Gestein=Umwandlungsgestein
Magmatit: Plutonit=Tiefengestein, Vulkanit=Ergussgestein, Ganggestein
Magmatit: Granit, Basalt, Gabbro, Diorit, Andesit, Rhyolith, Obsidian, Peridotit
Sedimentgestein: Sandstein, Kalkstein, Tonstein, Konglomerat, Mergel, Dolomit, Brekzie, Steinsalz
Metamorphit: Gneis, Marmor, Glimmerschiefer, Quarzit, Phyllit, Amphibolit
Gestein: Granit, Basalt, Sandstein, Kalkstein, Gneis, Marmor, Schiefer, Tuff
Lockergestein: Sand, Kies, Ton, Schluff, Geröll, Löss
Mineral: Quarz, Feldspat, Glimmer, Calcit=Kalzit, Olivin, Pyroxen, Amphibol, Gips, Pyrit, Magnetit, Hämatit, Talk, Apatit
Edelstein: Diamant, Rubin, Saphir, Smaragd, Topas, Opal
Bodenschatz: Eisenerz, Kohle, Erdöl, Erdgas, Bauxit, Kupfererz, Kalisalz, Gold, Uran, Seltene Erden
Kohle: Braunkohle, Steinkohle
(exogener Vorgang): Verwitterung, Erosion=Abtragung, Transport, Sedimentation=Ablagerung=Akkumulation
(Gesteinsbildung): Diagenese, Metamorphose, Kristallisation, Aufschmelzung
Verwitterung: physikalische Verwitterung=mechanische Verwitterung, chemische Verwitterung, biologische Verwitterung
Erosion: Tiefenerosion, Seitenerosion, Winderosion=Deflation, Abrasion
Massenbewegung: Erdrutsch=Hangrutsch, Bergsturz, Mure=Murgang, Steinschlag, Lawine, Solifluktion
Karstform: Doline, Polje, Karre, Tropfsteinhöhle, Ponor
Tropfstein: Stalaktit, Stalagmit, Stalagnat
(Glazialform): Grundmoräne, Endmoräne, Seitenmoräne, Sander, Urstromtal, Kar, Drumlin, Findling, Trogtal
(Eismasse): Gletscher, Eisschild=Inlandeis, Schelfeis, Meereis, Eisberg, Permafrost=Dauerfrostboden
(Teil eines Gletschers): Nährgebiet, Zehrgebiet, Gletscherzunge, Gletschertor, Gletscherspalte
Kaltzeit=Glazial: Günz-Kaltzeit, Mindel-Kaltzeit, Riß-Kaltzeit, Würm-Kaltzeit=Würmeiszeit, Elster-Kaltzeit, Saale-Kaltzeit, Weichsel-Kaltzeit=Weichseleiszeit
(Klimaphase): Kaltzeit=Glazial, Warmzeit=Interglazial
Erdzeitalter: Präkambrium, Paläozoikum=Erdaltertum, Mesozoikum=Erdmittelalter, Känozoikum=Erdneuzeit
Äon: Hadaikum, Archaikum, Proterozoikum, Phanerozoikum
(geologische Periode): Kambrium, Ordovizium, Silur, Devon, Karbon, Perm, Trias, Jura, Kreide=Kreidezeit, Tertiär, Quartär
(geologische Epoche): Paläozän, Eozän, Oligozän, Miozän, Pliozän, Pleistozän, Holozän
Datierungsmethode: Radiokarbonmethode=C14-Methode, Dendrochronologie, Kalium-Argon-Datierung, Uran-Blei-Datierung, Stratigraphie=Stratigrafie
Klimaarchiv: Eisbohrkern, Baumring=Jahresring, Sedimentkern, Tropfstein, Pollen
Bodentyp: Braunerde, Parabraunerde, Schwarzerde=Tschernosem, Podsol, Rendzina, Gley, Latosol=Ferralsol
Bodenhorizont: Oberboden=A-Horizont, Unterboden=B-Horizont, Ausgangsgestein=C-Horizont, Humusauflage
(Schädigung des Bodens): Bodenerosion, Versalzung, Versauerung, Verdichtung, Versiegelung, Auswaschung
(Schicht der Atmosphäre): Troposphäre, Stratosphäre, Mesosphäre, Thermosphäre, Exosphäre
Klimaelement=Wetterelement: Temperatur=Lufttemperatur, Niederschlag, Luftdruck, Luftfeuchtigkeit=Luftfeuchte, Wind, Bewölkung, Sonnenscheindauer
(Zustand der Atmosphäre): Wetter, Witterung, Klima
Niederschlag: Regen, Schnee, Hagel, Graupel, Tau, Reif
Regen: Steigungsregen, Zenitalregen, Frontalregen
Wolke: Cumulus=Kumulus=Haufenwolke, Stratus=Schichtwolke, Cirrus=Zirrus=Federwolke, Cumulonimbus=Gewitterwolke, Nimbostratus, Altocumulus
Druckgebiet: Hochdruckgebiet=Antizyklone, Tiefdruckgebiet=Zyklone
(Druckgebilde): Azorenhoch, Islandtief, innertropische Konvergenzzone=ITC, subtropischer Hochdruckgürtel, Polarhoch
Wetterfront: Warmfront, Kaltfront, Okklusion
Wind: Passat, Monsun, Föhn, Westwind, Jetstream=Strahlstrom, Mistral, Bora, Schirokko=Scirocco, Seewind, Landwind
(Zirkulationszelle): Hadley-Zelle, Ferrel-Zelle, Polarzelle, Walker-Zirkulation
(Seite eines Gebirges): Luv=Luvseite, Lee=Leeseite
Sturm: Hurrikan, Taifun, Zyklon, Tornado, Blizzard, Sandsturm
Isolinie: Isobare, Isotherme, Isohypse, Isohyete
Klima: Seeklima=maritimes Klima=ozeanisches Klima, Kontinentalklima=kontinentales Klima, Mittelmeerklima=mediterranes Klima, Wüstenklima, Tropenklima=tropisches Klima, Polarklima, Gebirgsklima
Jahreszeit: Frühling=Frühjahr, Sommer, Herbst, Winter
(tropische Jahreszeit): Regenzeit, Trockenzeit
Klimaphänomen: El Niño, La Niña, Nordatlantische Oszillation=NAO
(Erdbahnparameter): Exzentrizität, Präzession, Achsneigung=Obliquität
Naturgefahr=Naturkatastrophe: Erdbeben, Vulkanausbruch=Eruption, Tsunami, Hochwasser=Überschwemmung, Dürre, Sturm, Lawine, Erdrutsch, Waldbrand, Hitzewelle
(Vorgang im Wasserkreislauf): Verdunstung=Evaporation, Kondensation, Niederschlag, Abfluss, Versickerung=Infiltration, Transpiration
(Wasser nach Salzgehalt): Süßwasser, Salzwasser=Meerwasser, Brackwasser
(Wasservorkommen): Grundwasser, Oberflächenwasser, Bodenwasser, Gletschereis, Wasserdampf
Meeresströmung: Golfstrom, Humboldtstrom, Labradorstrom, Benguelastrom, Kuroshio, Kanarenstrom, Zirkumpolarstrom
(Phase der Gezeiten): Ebbe, Flut
Tide: Springtide=Springflut, Nipptide=Nippflut
(Teil des Meeresbodens): Schelf=Kontinentalschelf, Kontinentalhang, Tiefseeebene, Tiefseegraben, mittelozeanischer Rücken
Korallenriff: Saumriff, Barriereriff, Atoll
Treibhausgas: Kohlenstoffdioxid=Kohlendioxid=CO2, Methan, Lachgas=Distickstoffmonoxid, Wasserdampf, Ozon, FCKW=Fluorchlorkohlenwasserstoff
Treibhauseffekt: natürlicher Treibhauseffekt, anthropogener Treibhauseffekt
Luftschadstoff: Feinstaub, Stickoxid=Stickstoffoxid, Schwefeldioxid, Kohlenmonoxid, Ozon, Ammoniak
Schadstoff: Schwermetall, Pestizid, Mikroplastik, Nitrat, Dioxin, Asbest
Umweltproblem: Klimawandel=globale Erwärmung=Erderwärmung, Ozonloch, saurer Regen, Smog, Entwaldung=Abholzung, Desertifikation=Wüstenbildung, Eutrophierung, Überfischung, Artensterben, Überweidung
(Folge des Klimawandels): Meeresspiegelanstieg, Gletscherschmelze=Gletscherschwund, Ozeanversauerung, Korallenbleiche, Extremwetter
Umweltabkommen: Kyoto-Protokoll, Übereinkommen von Paris=Pariser Abkommen=Pariser Klimaabkommen, Montreal-Protokoll, Klimarahmenkonvention, Biodiversitätskonvention, Agenda 21, Washingtoner Artenschutzübereinkommen
Umweltschutz: Klimaschutz, Artenschutz, Gewässerschutz, Bodenschutz, Lärmschutz, Luftreinhaltung
Abfallentsorgung=Entsorgung: Recycling=Wiederverwertung, Müllverbrennung, Deponierung, Kompostierung
(Dimension der Nachhaltigkeit): Ökologie, Ökonomie, Soziales
Geowissenschaft: Geologie, Meteorologie, Ozeanographie=Ozeanografie, Hydrologie, Mineralogie, Paläontologie, Geophysik, Klimatologie, Bodenkunde, Glaziologie
Diskontinuität: Mohorovičić-Diskontinuität=Moho, Wiechert-Gutenberg-Diskontinuität=Kern-Mantel-Grenze, Conrad-Diskontinuität
Verwerfung: Abschiebung, Aufschiebung, Blattverschiebung
(Teil einer Falte): Sattel=Antiklinale, Mulde=Synklinale
Erdbeben: tektonisches Beben, vulkanisches Beben, Einsturzbeben
(Beben einer Serie): Vorbeben, Hauptbeben, Nachbeben
Vulkanismus: effusiver Vulkanismus, explosiver Vulkanismus
(Gesteinsschmelze): Magma, Lava
Metamorphose: Kontaktmetamorphose, Regionalmetamorphose, Impaktmetamorphose
physikalische Verwitterung: Frostsprengung=Frostverwitterung, Temperaturverwitterung=Insolationsverwitterung, Salzsprengung
chemische Verwitterung: Lösungsverwitterung, Kohlensäureverwitterung, Oxidationsverwitterung, Hydrolyse
(formende Kraft): Wasser, Wind, Eis, Schwerkraft, Brandung
(Kraft der Reliefbildung): endogene Kraft, exogene Kraft
(Eigenschaft eines Minerals): Härte, Spaltbarkeit, Strichfarbe, Glanz, Dichte, Kristallform
(Gliederung der Trias): Buntsandstein, Muschelkalk, Keuper
(Gliederung des Jura): Lias=Schwarzer Jura, Dogger=Brauner Jura, Malm=Weißer Jura
(Einheit der Erdgeschichte): Äon, Ära, Periode, Epoche
Fossil: Körperfossil, Spurenfossil, Steinkern, Abdruck, Inkluse
Bodenart: Sandboden, Lehmboden, Tonboden, Schluffboden
(Vorgang der Bodenbildung): Humifizierung, Mineralisierung, Verbraunung, Podsolierung, Tonverlagerung=Lessivierung, Vergleyung
Moor: Hochmoor, Niedermoor=Flachmoor, Übergangsmoor
Düne: Sicheldüne=Barchan, Längsdüne, Sterndüne, Parabeldüne
Oase: Flussoase, Grundwasseroase, Quelloase
Klimafaktor: geografische Breite, Höhenlage, Meeresströmung, Relief, Vegetation, Kontinentalität
Klima: arides Klima, semiarides Klima, humides Klima, nivales Klima
Klima: Tageszeitenklima, Jahreszeitenklima
Klima: Mikroklima, Mesoklima, Makroklima
(Größe des Strahlungshaushalts): Einstrahlung, Ausstrahlung, Gegenstrahlung, Albedo, Absorption
Luftmasse: Polarluft, Tropikluft, Arktikluft
Monsun: Sommermonsun, Wintermonsun
Passat: Nordostpassat, Südostpassat
(Wettererscheinung): Gewitter, Nebel, Regenbogen, Frost, Glatteis, Sturm
(Klimaabschnitt): Kleine Eiszeit, mittelalterliche Warmzeit, Jüngere Dryas, Atlantikum
Kohlenstoffspeicher: Ozean, Wald, Moor, Boden, Permafrost, Atmosphäre
(Strategie der Nachhaltigkeit): Effizienz, Suffizienz, Konsistenz
Küstenschutz: Deich, Buhne, Sperrwerk, Sandvorspülung, Lahnung
Abfall=Müll: Hausmüll, Sondermüll, Elektroschrott, Bauschutt, Atommüll=radioaktiver Abfall
(geologischer Vorgang): Erosion=Abtragung, Verwitterung, Sedimentation=Ablagerung, Vulkanismus, Subduktion, Gebirgsbildung=Orogenese, Metamorphose, Vergletscherung=Vereisung, Hebung, Absenkung=Senkung, Faltung, Kontinentaldrift=Kontinentalverschiebung, Diagenese
(Naturereignis): Erdbeben, Vulkanausbruch, Tsunami, Sturmflut, Dürre, Wirbelsturm, Erdrutsch, Lawine, Waldbrand, Meteoriteneinschlag, Hitzewelle, Gewitter
Erdbeben=Beben: Seebeben
Wirbelsturm: Hurrikan, Taifun, Zyklon, Tornado
(Messgröße von Wetter und Meer): Temperatur, Niederschlag, Luftdruck, Luftfeuchtigkeit=Luftfeuchte, Windgeschwindigkeit, Sonneneinstrahlung, Bewölkung, Verdunstung, Salzgehalt, Meeresspiegel, Tidenhub, Wassertiefe=Meerestiefe, Wellenhöhe, Strömungsgeschwindigkeit
Temperatur: Durchschnittstemperatur=Mitteltemperatur, Höchsttemperatur, Tiefsttemperatur
(Bereich der Erde): Erdoberfläche, Erdinneres, Atmosphäre=Erdatmosphäre=Lufthülle, Meeresboden=Ozeanboden=Meeresgrund, Meeresoberfläche, Tiefsee
(Wettererscheinung): Regen, Schnee, Hagel, Nebel, Wind, Blitz, Donner, Wolke, Frost, Tau, Regenbogen
(Form von Eis): Gletscher, Meereis, Eisberg, Schelfeis, Eisschild=Inlandeis, Permafrost, Firn
Meereis: Packeis, Treibeis, Festeis
Eisberg: Tafeleisberg
(Bewegung des Meeres): Gezeiten=Tide=Tiden, Meeresströmung, Seegang, Brandung, Tsunami, Sturmflut
(Wasserstand): Hochwasser, Niedrigwasser, Mittelwasser
(Material der Erdoberfläche): Sand, Ton, Kies, Schlamm=Schlick, Staub, Löss, Geröll, Asche, Lava, Humus, Torf, Eis
(Großform der Erdkruste): Subduktionszone, mittelozeanischer Rücken, Grabenbruch, Sedimentbecken, Faltengebirge, Kontinentalschelf=Schelf, Hotspot, Kraton, Inselbogen
Lithosphärenplatte=tektonische Platte=Erdplatte: kontinentale Platte, ozeanische Platte
Meer: Randmeer, Binnenmeer, Mittelmeer
(Einfluss auf das Klima): Sonnenaktivität, Vulkanismus, Treibhauseffekt, Meeresströmung, Albedo, Erdbahn, Kontinentaldrift, Aerosol, Entwaldung
(Umweltbelastung): Luftverschmutzung, Wasserverschmutzung, Lärm, Abfall=Müll, Bodenerosion, Überdüngung=Eutrophierung, Versauerung, Ozonabbau, globale Erwärmung=Erderwärmung, Artensterben, Flächenverbrauch
Umweltverschmutzung: Luftverschmutzung, Wasserverschmutzung, Bodenverschmutzung
Geowissenschaft: Paläoklimatologie, Ozeanographie, Seismologie, Mineralogie, Paläontologie, Glaziologie, Vulkanologie
(Abschnitt des Devons): Unterdevon, Mitteldevon, Oberdevon
Meer: Nordsee, Ostsee, Mittelmeer, Schwarzes Meer, Rotes Meer, Nordatlantik, Karibisches Meer, Nordpolarmeer
(Gas der Luft): Stickstoff, Sauerstoff=Luftsauerstoff, Argon, Kohlenstoffdioxid, Wasserdampf, Ozon, Methan, Helium, Neon
(Form der Erdoberfläche): Vulkan, Moräne, Düne, Delta, Kliff, Canyon, Krater, Doline, Flussterrasse, Schwemmfächer, Nehrung, Mäander
Moräne: Grundmoräne, Endmoräne, Seitenmoräne, Mittelmoräne
(Quelle von Emissionen): Verkehr, Industrie, Landwirtschaft, Kraftwerk, Heizung, Brandrodung, Deponie
(Kenngröße eines Erdbebens): Magnitude, Intensität, Herdtiefe, Dauer
(Schutz vor Naturgefahren): Frühwarnsystem, Deich, Evakuierung, Rückhaltebecken, Schutzwald
(Größe eines Flusses): Abfluss, Gefälle, Einzugsgebiet, Fließgeschwindigkeit, Wasserstand=Pegel=Wasserspiegel, Länge
(Bestandteil des Bodens): Humus, Mineral, Bodenwasser, Bodenluft, Bodenlebewesen
(Ereignis der Erdgeschichte): Massenaussterben, Eiszeitalter=Eiszeit, kambrische Explosion, Große Sauerstoffkatastrophe, Meteoriteneinschlag
`;
