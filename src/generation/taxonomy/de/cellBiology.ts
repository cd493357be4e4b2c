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
`;
