import type { SubjectTaxonomy } from '../Taxonomy';

export const CELL_BIOLOGY: SubjectTaxonomy = `
Zellorganell=Organell=Organelle: Zellkern=Nukleus=Nucleus, Mitochondrium, Plastid, Ribosom, endoplasmatisches Retikulum=ER, Golgi-Apparat, Lysosom, Peroxisom, Vakuole, Zentriol=Centriol
Plastid: Chloroplast, Chromoplast, Leukoplast, Proplastid
(Grundbestandteil der Zelle): Zellmembran=Plasmamembran=Plasmalemma=Zytoplasmamembran, Zellwand, Zytoplasma=Cytoplasma=Zellplasma, Zellkern, Zytoskelett=Cytoskelett
(Teil des Zellkerns): Kernhülle=Kernmembran, Nukleolus=Nucleolus=Kernkörperchen, Chromatin, Kernplasma=Karyoplasma, Kernpore
(Element des Zytoskeletts): Mikrotubulus, Aktinfilament=Mikrofilament, Intermediärfilament
(Zellfortsatz): Geißel=Flagelle=Flagellum, Zilie=Wimper, Mikrovillus, Pilus, Pseudopodium=Scheinfüßchen
Zellkontakt: Desmosom, Tight Junction, Gap Junction, Plasmodesmos
Zelle: Pflanzenzelle, Tierzelle, Bakterienzelle, Pilzzelle
Lebewesen=Organismus: Prokaryot=Prokaryont, Eukaryot=Eukaryont
Mikroorganismus=Mikrobe: Bakterium=Bakterie, Archaee, Hefe=Hefepilz, Protozoon=Urtierchen, Mikroalge, Schimmelpilz
Stofftransport: Diffusion, aktiver Transport, Endozytose=Endocytose, Exozytose=Exocytose
Diffusion: Osmose, erleichterte Diffusion, einfache Diffusion
Endozytose: Phagozytose=Phagocytose, Pinozytose=Pinocytose
Zellteilung: Mitose, Meiose=Reifeteilung
(Phase der Zellteilung): Prophase, Prometaphase, Metaphase, Anaphase, Telophase, Interphase, Zytokinese=Cytokinese
(Phase des Zellzyklus): G1-Phase, S-Phase=Synthesephase, G2-Phase, M-Phase, G0-Phase
(Schicksal einer Zelle): Apoptose=programmierter Zelltod, Nekrose, Differenzierung, Proliferation, Seneszenz
Biomolekül: Protein=Eiweiß, Kohlenhydrat=Saccharid, Lipid, Nukleinsäure=Nucleinsäure
Kohlenhydrat: Monosaccharid=Einfachzucker, Disaccharid=Zweifachzucker, Oligosaccharid, Polysaccharid=Vielfachzucker
Monosaccharid: Glucose=Glukose=Traubenzucker, Fructose=Fruktose=Fruchtzucker, Galactose=Galaktose, Ribose, Desoxyribose, Mannose
Disaccharid: Saccharose=Rohrzucker=Haushaltszucker, Lactose=Laktose=Milchzucker, Maltose=Malzzucker, Cellobiose
Polysaccharid: Stärke, Glykogen=Glycogen, Cellulose=Zellulose, Chitin, Pektin
Lipid: Triglycerid=Triglyzerid=Neutralfett, Phospholipid, Cholesterin=Cholesterol, Glykolipid, Wachs, Fettsäure
Fettsäure: Palmitinsäure, Stearinsäure, Ölsäure, Linolsäure, Linolensäure, Arachidonsäure
Aminosäure: Glycin, Alanin, Valin, Leucin, Isoleucin, Prolin, Serin, Threonin, Cystein, Methionin, Lysin, Arginin, Histidin, Tyrosin, Tryptophan, Phenylalanin, Glutamin, Asparagin
Proteinstruktur: Primärstruktur, Sekundärstruktur, Tertiärstruktur, Quartärstruktur
Protein: Hämoglobin, Myoglobin, Kollagen, Keratin, Elastin, Aktin=Actin, Myosin, Albumin, Tubulin, Histon, Fibrinogen
(Funktionsklasse von Proteinen): Enzym, Rezeptor, Antikörper, Ionenkanal, Transkriptionsfaktor, Strukturprotein, Carrier
Enzym: Amylase, Lipase, Pepsin, Trypsin, Laktase=Lactase, Maltase, Katalase, Urease, Lysozym, ATP-Synthase, Rubisco
Enzym: DNA-Polymerase, RNA-Polymerase, Helikase=Helicase, Ligase=DNA-Ligase, Primase, Topoisomerase, Telomerase, reverse Transkriptase, Restriktionsenzym=Restriktionsendonuklease
(Enzymklasse): Oxidoreduktase, Transferase, Hydrolase, Lyase, Isomerase, Ligase
(Teilnehmer einer Enzymreaktion): Enzym, Substrat, Coenzym=Koenzym, Inhibitor=Hemmstoff, Aktivator
Coenzym: ATP=Adenosintriphosphat, ADP=Adenosindiphosphat, NADH, NADPH, FAD, GTP, Coenzym A
(Schritt der Zellatmung): Glykolyse, Citratzyklus=Zitronensäurezyklus=Krebs-Zyklus, Atmungskette, oxidative Decarboxylierung
Stoffwechselweg: Photosynthese=Fotosynthese, Zellatmung, Gärung, Chemosynthese, Gluconeogenese=Glukoneogenese, Harnstoffzyklus, Lipolyse
Gärung: alkoholische Gärung, Milchsäuregärung, Buttersäuregärung
Stoffwechsel=Metabolismus: Anabolismus=Baustoffwechsel, Katabolismus
Metabolit: Pyruvat, Lactat=Laktat, Acetyl-CoA, Citrat, Oxalacetat, Malat, Succinat
Pigment=Farbstoff: Chlorophyll=Blattgrün, Carotinoid, Anthocyan, Melanin, Rhodopsin
Nukleinsäure: DNA=DNS=Desoxyribonukleinsäure, RNA=RNS=Ribonukleinsäure
RNA: mRNA=Boten-RNA, tRNA=Transfer-RNA, rRNA=ribosomale RNA, miRNA, siRNA
Nukleinbase=Nukleobase: Adenin, Guanin, Cytosin, Thymin, Uracil
(Vorgang der Molekulargenetik): Replikation, Transkription, Translation, Spleißen=Splicing, DNA-Reparatur, Rekombination, Methylierung
(Schritt der Translation): Initiation, Elongation, Termination
(Abschnitt der DNA): Promotor, Operator, Exon, Intron, Enhancer, Terminator, Telomer, Zentromer=Centromer
Mutation: Genmutation, Chromosomenmutation, Genommutation
(Veränderung des Erbguts): Deletion, Insertion, Duplikation, Inversion, Translokation, Substitution
(Begriff der Vererbung): Genotyp, Phänotyp=Erscheinungsbild, Karyotyp, Allel, Genpool
mendelsche Regel: Uniformitätsregel, Spaltungsregel, Unabhängigkeitsregel
Chromosom: Autosom, X-Chromosom, Y-Chromosom
Keimzelle=Gamet=Geschlechtszelle: Eizelle=Oozyte, Spermium=Samenzelle
Labormethode: Polymerase-Kettenreaktion=PCR, Gelelektrophorese, Sequenzierung, Klonierung, Western Blot, ELISA, Zellkultur
(Gentransfer bei Bakterien): Transformation, Transduktion, Konjugation
Bakterium: Escherichia coli=E. coli, Salmonelle, Staphylokokke, Streptokokke, Cyanobakterium=Blaualge, Clostridium, Mykobakterium
Virus: HIV=HI-Virus, Influenzavirus=Grippevirus, Coronavirus, Herpesvirus, Bakteriophage=Phage, Masernvirus, Adenovirus
(Organisationsebene des Lebens): Molekül, Organell, Zelle, Gewebe, Organ, Organsystem, Organismus
(Teil des Mitochondriums): Außenmembran, Innenmembran, Matrix, Intermembranraum, Cristae
(Teil des Chloroplasten): Thylakoid, Stroma, Granum, Hüllmembran, Stärkekorn
endoplasmatisches Retikulum: raues ER=raues endoplasmatisches Retikulum, glattes ER=glattes endoplasmatisches Retikulum
(Baustein der Biomembran): Phospholipid, Cholesterin, Membranprotein, Glykolipid
Membranprotein: Kanalprotein, Carrier=Carrierprotein, Ionenpumpe, Rezeptorprotein
Ionenkanal: Natriumkanal, Kaliumkanal, Calciumkanal=Kalziumkanal, Chloridkanal
(Transportweise eines Carriers): Uniport, Symport, Antiport
Stofftransport: aktiver Transport, passiver Transport
(Lösung nach osmotischem Wert): hypertonische Lösung, hypotonische Lösung, isotonische Lösung
(osmotische Erscheinung): Plasmolyse, Deplasmolyse, Turgor=Turgordruck, Hämolyse
Vesikel: Lysosom, Endosom, Phagosom, Exosom
(Teil der Pflanzenzelle): Zellwand, Vakuole, Chloroplast, Tonoplast, Mittellamelle, Tüpfel
(Baustoff der Zellwand): Cellulose, Lignin, Pektin, Hemicellulose, Chitin, Murein=Peptidoglykan
(Teil der Bakterienzelle): Kapsel, Zellwand, Plasmid, Nukleoid=Kernäquivalent, Geißel, Pilus, Ribosom
Motorprotein: Myosin, Kinesin, Dynein
(Teilreaktion der Photosynthese): Lichtreaktion=lichtabhängige Reaktion, Calvin-Zyklus=Dunkelreaktion=lichtunabhängige Reaktion
(Glied der Elektronentransportkette): Photosystem I=Fotosystem I, Photosystem II=Fotosystem II, Plastochinon, Plastocyanin, Ferredoxin, Ubichinon, Cytochrom c
(Stoff des Energiestoffwechsels): Glucose, Sauerstoff, Kohlenstoffdioxid=Kohlendioxid, Wasser, ATP, Pyruvat, Ethanol, Milchsäure
(Ernährungsweise): Autotrophie, Heterotrophie, Mixotrophie
(Richtung des Stoffwechsels): Assimilation, Dissimilation
Enzymhemmung: kompetitive Hemmung, nichtkompetitive Hemmung, unkompetitive Hemmung, irreversible Hemmung
(Eigenschaft eines Enzyms): Substratspezifität, Wirkungsspezifität, Temperaturoptimum, pH-Optimum, Wechselzahl
(Bindungsstelle eines Enzyms): aktives Zentrum, allosterisches Zentrum
Enzym: Kinase, Phosphatase, Protease=Peptidase, Nuklease, Dehydrogenase, Oxidase, Decarboxylase
Sekundärstruktur: Alpha-Helix=α-Helix, Beta-Faltblatt=β-Faltblatt, Random Coil
Peptid: Dipeptid, Tripeptid, Polypeptid
(Baustein von Makromolekülen): Aminosäure, Nukleotid=Nucleotid, Monosaccharid, Fettsäure, Glycerin
(Teil eines Nukleotids): Nukleinbase, Pentose, Phosphatgruppe=Phosphatrest
Nukleinbase: Purin=Purinbase, Pyrimidin=Pyrimidinbase
Stärke: Amylose, Amylopektin
Fettsäure: gesättigte Fettsäure, ungesättigte Fettsäure
(Veränderung eines Proteins): Phosphorylierung, Glykosylierung, Acetylierung, Methylierung, Ubiquitinierung, Denaturierung, Faltung
(Element der Signalübertragung): Ligand, Rezeptor, G-Protein, Second Messenger=sekundärer Botenstoff, Proteinkinase
(Einheit der Erbinformation): Gen, Chromosom, Genom, Codon=Triplett=Basentriplett, Nukleotid, Operon
(Teil eines Chromosoms): Chromatid=Chromatide, Zentromer, Telomer, Kinetochor, Nukleosom
Chromatin: Euchromatin, Heterochromatin
(Strang bei der Replikation): Leitstrang, Folgestrang, Primer, Okazaki-Fragment
Replikation: semikonservative Replikation, konservative Replikation, dispersive Replikation
Codon: Startcodon, Stoppcodon=Stopcodon
(Schritt der RNA-Prozessierung): Capping, Polyadenylierung, Spleißen, RNA-Editing
(Teilnehmer der Genregulation): Repressor, Aktivator, Induktor, Corepressor, RNA-Polymerase
Gen: Strukturgen, Regulatorgen, Onkogen, Tumorsuppressorgen, Pseudogen, Hox-Gen
(Gesamtheit einer Zelle): Genom, Transkriptom, Proteom, Metabolom, Epigenom
Genmutation: stumme Mutation, Missense-Mutation, Nonsense-Mutation, Rastermutation=Leserastermutation
Genommutation: Trisomie, Monosomie, Polyploidie
Mutagen: UV-Strahlung, Röntgenstrahlung, Benzpyren, Nitrosamin, Basenanalogon
Erbgang: dominant-rezessiver Erbgang, intermediärer Erbgang, kodominanter Erbgang
Erbgang: autosomal-dominanter Erbgang, autosomal-rezessiver Erbgang, X-chromosomaler Erbgang
(Generation einer Kreuzung): Parentalgeneration=Elterngeneration=P-Generation, F1-Generation, F2-Generation
(Zustand eines Genorts): Homozygotie=Reinerbigkeit, Heterozygotie=Mischerbigkeit, Hemizygotie
(Zusammenwirken von Genen): Dominanz, Kodominanz, Epistase, Polygenie, Pleiotropie=Polyphänie, Genkopplung
(Teilung der Meiose): Reduktionsteilung=Meiose I=erste Reifeteilung, Äquationsteilung=Meiose II=zweite Reifeteilung
Keimzellbildung=Gametogenese: Spermatogenese, Oogenese
Stammzelle: embryonale Stammzelle, adulte Stammzelle, induzierte pluripotente Stammzelle=iPS-Zelle
(Entwicklungspotenzial): Totipotenz, Pluripotenz, Multipotenz, Unipotenz
(Schritt der PCR): Denaturierung, Primerhybridisierung=Annealing, Elongation
(Werkzeug der Gentechnik): Restriktionsenzym, Ligase, Vektor, CRISPR/Cas=Genschere, Gensonde, Markergen
Gentechnik: grüne Gentechnik, rote Gentechnik, weiße Gentechnik
Modellorganismus: Drosophila=Taufliege=Fruchtfliege, Escherichia coli, Bäckerhefe, Ackerschmalwand=Arabidopsis, Zebrafisch, Maus, Caenorhabditis elegans
Mikroskop: Lichtmikroskop, Elektronenmikroskop, Rasterkraftmikroskop
(Teil eines Mikroskops): Okular, Objektiv, Tubus, Objekttisch, Kondensor, Blende, Feintrieb
(Bakterienform): Kokke, Stäbchen=Bazille, Spirille, Vibrio, Spirochäte
(Phase des Bakterienwachstums): Anlaufphase=lag-Phase, exponentielle Phase=log-Phase, stationäre Phase, Absterbephase
(Teil eines Virus): Kapsid=Capsid, Virushülle, Spike-Protein, Virusgenom
(Vermehrung von Phagen): lytischer Zyklus, lysogener Zyklus
(Schritt der Virusvermehrung): Adsorption, Penetration, Uncoating, Replikation, Zusammenbau, Freisetzung
(biologischer Vorgang): Photosynthese=Fotosynthese, Zellatmung, Gärung, Zellteilung, Proteinbiosynthese=Proteinsynthese, Replikation, Diffusion, Phagozytose, Befruchtung, Verdauung, Apoptose, Zelldifferenzierung, Transpiration, Keimung
(Struktur einer Zelle): Zellkern=Nukleus, Mitochondrium=Mitochondrien, Ribosom, Zellmembran=Plasmamembran, Zellwand, Chloroplast, Vakuole, Golgi-Apparat, endoplasmatisches Retikulum, Lysosom, Zytoskelett=Cytoskelett, Geißel=Flagellum, Zentriol, Peroxisom
(Stoff in der Zelle): Protein=Eiweiß, Kohlenhydrat, Lipid, DNA=DNS=Desoxyribonukleinsäure=DNA-Molekül, RNA=RNS=Ribonukleinsäure, ATP=Adenosintriphosphat, Vitamin, Mineralstoff, Chlorophyll, NADH
(kleines Molekül des Stoffwechsels): Glucose=Glukose=Traubenzucker, Sauerstoff, Kohlenstoffdioxid=Kohlendioxid=CO2, Wasser, ATP, ADP, Pyruvat, Lactat=Laktat, Ethanol, Harnstoff, Ammoniak, Phosphat, Aminosäure, Fettsäure
(Zelltyp): Nervenzelle=Neuron, Muskelzelle, Blutzelle=Blutkörperchen, Keimzelle=Gamet=Geschlechtszelle, Stammzelle, Epithelzelle, Leberzelle, Fettzelle, Sinneszelle, Knochenzelle, Tumorzelle=Krebszelle
(Zelle nach Organismus): Pflanzenzelle=pflanzliche Zelle, Tierzelle=tierische Zelle, Bakterienzelle, Pilzzelle
(Ereignis am Erbgut): Mutation, Rekombination, Replikation, Transkription, Translation, Spleißen, DNA-Reparatur, Methylierung, Transposition
Rekombination: Crossing-over=Crossover
Genexpression: Transkription, Translation
Kernteilung=Karyokinese: Mitose, Meiose=Reifeteilung
(Träger von Erbinformation): Chromosom, Plasmid, mitochondriale DNA, Boten-RNA=mRNA
Chromosom: Bakterienchromosom, Autosom, Gonosom=Geschlechtschromosom
(Bauform der DNA): Einzelstrang, Doppelstrang=Doppelhelix
(Bauelement der DNA): Basenpaar, Phosphatgruppe, Desoxyribose, Wasserstoffbrücke=Wasserstoffbrückenbindung
(Erbinformation und Ausprägung): Genom=Erbgut=Erbmaterial, Phänotyp=Erscheinungsbild, Proteom, Karyogramm
(Eigenschaft eines Erregers): Virulenz, Resistenz, Infektiosität=Ansteckungsfähigkeit, Wirtsspezifität, Inkubationszeit
Virus: RNA-Virus, DNA-Virus
RNA-Virus: Retrovirus, Influenzavirus, Coronavirus
Bakterium: Cyanobakterium=Cyanobakterien=Blaualge, Mykobakterium, Milchsäurebakterium, Darmbakterium
Stoffwechsel=Metabolismus: Kohlenhydratstoffwechsel, Fettstoffwechsel, Eiweißstoffwechsel
Taxis: Phototaxis, Chemotaxis, Thermotaxis, Gravitaxis
Botenstoff=Signalstoff: Hormon, Neurotransmitter=Transmitter, Zytokin, Pheromon
Zytokin=Cytokin: Interferon, Interleukin, Tumornekrosefaktor
Zytokin: Lymphokin
(Zelle nach Rolle): Wirtszelle, Tochterzelle, Mutterzelle, Vorläuferzelle, Zielzelle
(Bedingung im Medium): Temperatur, pH-Wert, Substratkonzentration, Salzgehalt, Sauerstoffgehalt, Lichtintensität, Wassergehalt
Enzym: Amylase, Pepsin, Trypsin, Lipase, Katalase, Laktase=Lactase, DNA-Polymerase, RNA-Polymerase, Helikase=Helicase, Ligase, Restriktionsenzym, ATP-Synthase, Urease, reverse Transkriptase, Primase, Rubisco
Ion: Natriumion=Natrium-Ion, Kaliumion=Kalium-Ion, Calciumion=Calcium-Ion=Kalziumion, Chloridion=Chlorid-Ion, Magnesiumion, Phosphation
Membran=Biomembran: Zellmembran=Plasmamembran=Cytoplasmamembran, Kernmembran=Kernhülle, Thylakoidmembran, Mitochondrienmembran, Tonoplast
(Raum der Zelle): Zytoplasma=Cytoplasma=Zellplasma, Kernplasma=Karyoplasma, Extrazellularraum=Extrazellulärraum, Periplasma
(Abschnitt auf einer Nukleinsäure): Promotor, Exon, Intron, Operator, Terminator, Telomer, Enhancer, Startcodon, Stoppcodon, Primer
(Verfahren der Biotechnologie): Polymerase-Kettenreaktion=PCR, Gelelektrophorese, Sequenzierung=DNA-Sequenzierung, Klonierung, Genom-Editierung, Zellkultur, Zentrifugation, Mikroskopie, Fermentation
(Merkmal in der Vererbungslehre): Blütenfarbe, Augenfarbe, Haarfarbe, Blutgruppe, Körpergröße, Fellfarbe, Samenform, Geschlecht
(Leistung eines Proteins): Katalyse, Transport, Signalübertragung=Signaltransduktion, Bewegung, Speicherung, Abwehr
Sequenz: Aminosäuresequenz=Aminosäurensequenz=Primärstruktur, Basensequenz=Nukleotidsequenz=DNA-Sequenz
Chromosomensatz: haploider Chromosomensatz=einfacher Chromosomensatz, diploider Chromosomensatz=doppelter Chromosomensatz
(Gruppe von Mikroben und Erregern): Bakterium, Virus, Archaee, Hefe, Schimmelpilz, Amöbe, Mikroalge, Prion
(Bindung in Biomolekülen): Peptidbindung, glykosidische Bindung, Esterbindung, Disulfidbrücke, Wasserstoffbrücke, Ionenbindung
(Zustand einer Bakterienkultur): Biofilm, Endospore, Kolonie
`;
