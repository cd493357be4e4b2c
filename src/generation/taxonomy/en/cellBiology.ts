import type { SubjectTaxonomy } from '../Taxonomy';

export const CELL_BIOLOGY: SubjectTaxonomy = `
organelle: nucleus=cell nucleus, mitochondrion, plastid, ribosome, endoplasmic reticulum=ER, Golgi apparatus=Golgi body=Golgi complex=Golgi, lysosome, peroxisome, vacuole, centrosome
plastid: chloroplast, chromoplast, leucoplast
endoplasmic reticulum=ER: rough endoplasmic reticulum=rough ER=RER, smooth endoplasmic reticulum=smooth ER=SER
(main part of a cell): cell wall, plasma membrane=cell membrane=cell surface membrane=plasmalemma, cytoplasm, nucleus
(part of the nucleus): nucleolus, nuclear envelope=nuclear membrane, nucleoplasm, chromatin, nuclear lamina
(part of a bacterial cell): capsule, cell wall, flagellum, pilus, nucleoid, plasmid, ribosome, plasma membrane
(cell projection): cilium, flagellum, microvillus, pseudopod=pseudopodium, pilus
(cytoskeletal fibre): microtubule, microfilament=actin filament, intermediate filament
cell junction: tight junction, gap junction, desmosome, plasmodesma, hemidesmosome, adherens junction
(compartment of an energy organelle): stroma, thylakoid, mitochondrial matrix, crista, intermembrane space, outer membrane
cell: prokaryotic cell, eukaryotic cell
eukaryotic cell: animal cell, plant cell, fungal cell, yeast cell
(cell by role): somatic cell=body cell, gamete=sex cell, zygote=fertilized egg=fertilised egg, spore
gamete=sex cell: sperm=sperm cell=spermatozoon, egg=egg cell=ovum
stem cell: embryonic stem cell, adult stem cell, induced pluripotent stem cell=iPSC
(level of biological organization): atom, molecule, organelle, cell, tissue, organ, organ system, organism, population, community, ecosystem, biosphere
microscope: light microscope=optical microscope, electron microscope, scanning probe microscope
electron microscope: scanning electron microscope=SEM, transmission electron microscope=TEM
(part of a microscope): eyepiece=ocular lens, objective lens, condenser, coverslip, illuminator, nosepiece
biomolecule=biological molecule: carbohydrate=saccharide, lipid, protein, nucleic acid
carbohydrate: monosaccharide=simple sugar, disaccharide, oligosaccharide, polysaccharide
monosaccharide=simple sugar: glucose=dextrose, fructose, galactose, ribose, deoxyribose, mannose
disaccharide: sucrose=table sugar, lactose, maltose, trehalose
(common sugar): glucose, fructose, galactose, sucrose, lactose, maltose, ribose
polysaccharide: starch, glycogen, cellulose, chitin, pectin, hemicellulose
starch: amylose, amylopectin
lipid: triglyceride=triacylglycerol, phospholipid, steroid, wax, glycolipid, eicosanoid
fatty acid: saturated fatty acid, unsaturated fatty acid
steroid: cholesterol, testosterone, estrogen=oestrogen, cortisol, progesterone, aldosterone
(biological building block): amino acid, nucleotide, monosaccharide, fatty acid, glycerol
amino acid: glycine, alanine, valine, leucine, isoleucine, proline, phenylalanine, tryptophan, methionine, serine, threonine, cysteine, tyrosine, asparagine, glutamine, aspartate=aspartic acid, glutamate=glutamic acid, lysine, arginine, histidine
protein structure: primary structure, secondary structure, tertiary structure, quaternary structure
secondary structure: alpha helix=α-helix, beta sheet=beta-pleated sheet=β-pleated sheet
protein: hemoglobin=haemoglobin, collagen, keratin, actin, myosin, tubulin, albumin, elastin, myoglobin, histone, fibrinogen, casein
(protein by function): enzyme, antibody=immunoglobulin, receptor, transport protein, structural protein, storage protein, transcription factor
transport protein: channel protein, carrier protein
membrane protein: integral protein=integral membrane protein, peripheral protein=peripheral membrane protein
(membrane component): phospholipid, cholesterol, glycoprotein, glycolipid
covalent bond: peptide bond, glycosidic bond=glycosidic linkage, ester bond=ester linkage, phosphodiester bond, disulfide bond=disulphide bond=disulfide bridge
nucleic acid: DNA=deoxyribonucleic acid, RNA=ribonucleic acid
RNA=ribonucleic acid: mRNA=messenger RNA, tRNA=transfer RNA, rRNA=ribosomal RNA, miRNA=microRNA, siRNA=small interfering RNA, snRNA=small nuclear RNA
nitrogenous base=nucleobase: purine, pyrimidine
purine: adenine, guanine
pyrimidine: cytosine, thymine, uracil
nitrogenous base=nucleobase: adenine, guanine, cytosine, thymine, uracil
nucleotide: ATP=adenosine triphosphate, ADP=adenosine diphosphate, AMP=adenosine monophosphate, GTP=guanosine triphosphate, cAMP=cyclic AMP
coenzyme: NADH, NADPH, FADH2, coenzyme A=CoA, ubiquinone=coenzyme Q
enzyme: amylase, protease=peptidase, lipase, lactase, maltase, sucrase, catalase, lysozyme, nuclease, cellulase, carbonic anhydrase
protease: pepsin, trypsin, chymotrypsin, carboxypeptidase, aminopeptidase, elastase
enzyme: DNA polymerase, RNA polymerase, helicase, primase, DNA ligase=ligase, topoisomerase, telomerase, reverse transcriptase, restriction enzyme=restriction endonuclease, integrase
enzyme: kinase, phosphatase, dehydrogenase, isomerase, ATP synthase, rubisco=RuBisCO, adenylyl cyclase=adenylate cyclase
kinase: hexokinase, phosphofructokinase, pyruvate kinase, protein kinase
(participant in an enzyme reaction): substrate, enzyme, inhibitor, cofactor, activator, product
(site on an enzyme): active site, allosteric site
enzyme inhibition: competitive inhibition, noncompetitive inhibition=non-competitive inhibition, uncompetitive inhibition, feedback inhibition
(factor affecting enzyme rate): temperature, pH, substrate concentration, enzyme concentration
metabolism: anabolism, catabolism
(metabolic process): photosynthesis, cellular respiration, fermentation, chemosynthesis, protein synthesis, digestion
cellular respiration=respiration: aerobic respiration, anaerobic respiration
(stage of energy metabolism): glycolysis, pyruvate oxidation=link reaction, citric acid cycle=Krebs cycle=TCA cycle=tricarboxylic acid cycle, oxidative phosphorylation, fermentation, Calvin cycle=light-independent reaction=Calvin-Benson cycle, light-dependent reaction=light reaction
metabolic pathway: glycolysis, gluconeogenesis, glycogenesis, glycogenolysis, lipolysis, lipogenesis, beta oxidation=beta-oxidation, ketogenesis, urea cycle, pentose phosphate pathway
phosphorylation: oxidative phosphorylation, substrate-level phosphorylation, photophosphorylation
fermentation: lactic acid fermentation, alcohol fermentation=alcoholic fermentation=ethanol fermentation
metabolite: pyruvate=pyruvic acid, lactate=lactic acid, acetyl CoA=acetyl-CoA, citrate=citric acid, oxaloacetate, succinate, fumarate, malate, glyceraldehyde-3-phosphate=G3P, ribulose bisphosphate=RuBP
(part of the photosynthetic electron chain): photosystem I=PSI, photosystem II=PSII, cytochrome complex, plastoquinone, plastocyanin, ferredoxin, ATP synthase
pigment: chlorophyll, carotenoid, melanin, anthocyanin, phycobilin, rhodopsin, bilirubin
membrane transport: passive transport, active transport
passive transport: simple diffusion, facilitated diffusion, osmosis, filtration
(movement across a membrane): diffusion, active transport, filtration
active transport: endocytosis, exocytosis, primary active transport, secondary active transport
endocytosis: phagocytosis, pinocytosis, receptor-mediated endocytosis
carrier protein: uniporter, symporter, antiporter
solution: hypertonic solution, hypotonic solution, isotonic solution
ion channel: voltage-gated channel, ligand-gated channel, mechanically gated channel, leak channel=leakage channel
cell signaling=cell signalling: paracrine signaling=paracrine signalling, endocrine signaling=endocrine signalling, autocrine signaling=autocrine signalling, direct signaling
second messenger: cAMP=cyclic AMP, inositol triphosphate=IP3, diacylglycerol=DAG, cGMP
cell division: mitosis, meiosis, binary fission
(stage of cell division): interphase, prophase, prometaphase, metaphase, anaphase, telophase, cytokinesis
(stage of meiosis): prophase I, metaphase I, anaphase I, telophase I, prophase II, metaphase II, anaphase II, telophase II
(phase of the cell cycle): G1 phase, S phase, G2 phase, M phase=mitotic phase, G0 phase
(structure in cell division): centromere, centriole, kinetochore, mitotic spindle=spindle, cleavage furrow, cell plate, metaphase plate, telomere, chiasma
(cell fate): apoptosis=programmed cell death, necrosis, differentiation, proliferation, senescence, autophagy
(meiotic event): crossing over=crossover, independent assortment, synapsis, nondisjunction
chromosome: autosome, sex chromosome
sex chromosome: X chromosome, Y chromosome
chromatin: euchromatin, heterochromatin
(unit of genetic material): gene, chromosome, genome, codon, nucleotide, nucleosome
(step of gene expression): replication=DNA replication, transcription, translation, splicing=RNA splicing, reverse transcription
(stage of polymer synthesis): initiation, elongation, termination
(region of a gene): promoter, enhancer, operator, exon, intron, terminator, silencer, untranslated region=UTR
(regulator of an operon): repressor, activator, inducer, corepressor
(strand in replication): leading strand, lagging strand, template strand, primer
codon: start codon, stop codon=nonsense codon=termination codon
(chemical modification): methylation, acetylation, phosphorylation, glycosylation, ubiquitination, polyadenylation
mutation: substitution, insertion, deletion, duplication, inversion, translocation
mutation: silent mutation, missense mutation, nonsense mutation, frameshift mutation=frameshift
DNA repair: proofreading, mismatch repair, nucleotide excision repair, base excision repair
aneuploidy: monosomy, trisomy
(genetic description): genotype, phenotype, karyotype, pedigree
allele: dominant allele, recessive allele
(individual by genotype): homozygote, heterozygote
(inheritance pattern): complete dominance, incomplete dominance, codominance, epistasis, pleiotropy, polygenic inheritance, sex linkage
genetic cross: monohybrid cross, dihybrid cross, test cross=testcross, backcross, reciprocal cross
(generation in a cross): P generation=parental generation, F1 generation, F2 generation
(Mendelian law): law of segregation, law of independent assortment, law of dominance
gene: oncogene, proto-oncogene, tumor suppressor gene=tumour suppressor gene
genetic disorder=genetic disease: cystic fibrosis, sickle cell anemia=sickle cell anaemia=sickle cell disease=sickle-cell disease, Huntington's disease, hemophilia=haemophilia, Down syndrome=Down's syndrome=trisomy 21, Turner syndrome, Klinefelter syndrome, Tay-Sachs disease, phenylketonuria=PKU, albinism, muscular dystrophy, Marfan syndrome
laboratory technique: polymerase chain reaction=PCR, gel electrophoresis=electrophoresis, DNA sequencing, Southern blot=Southern blotting, northern blot, western blot, centrifugation, cell culture, ELISA, microscopy
(breeding technology): genetic engineering=genetic modification, selective breeding=artificial selection, cloning, tissue culture
(molecular discipline): genomics, proteomics, metabolomics, transcriptomics, bioinformatics, epigenetics
horizontal gene transfer: transformation, transduction, conjugation
microorganism=microbe: bacterium, archaeon, virus, fungus, protozoan=protozoon, alga
(infectious agent): virus, bacterium, prion, viroid, fungus, helminth
(bacterial shape): coccus, bacillus, spirillum, spirochete=spirochaete, vibrio
bacterium: Escherichia coli=E. coli, Staphylococcus aureus=S. aureus, Streptococcus, Salmonella, Mycobacterium tuberculosis, Clostridium, Vibrio cholerae, Helicobacter pylori, Lactobacillus, Pseudomonas, Yersinia pestis, Listeria
bacterium: Gram-positive bacterium, Gram-negative bacterium
extremophile: thermophile, halophile, acidophile, psychrophile, alkaliphile
(organism by oxygen need): obligate aerobe, obligate anaerobe, facultative anaerobe, microaerophile, aerotolerant anaerobe
(bacterial growth phase): lag phase, log phase=exponential phase, stationary phase, death phase
(microbial control): sterilization=sterilisation, disinfection, antisepsis, pasteurization=pasteurisation, refrigeration
virus: bacteriophage=phage, retrovirus, coronavirus, adenovirus, herpesvirus, influenza virus, poliovirus, rhinovirus, tobacco mosaic virus, human papillomavirus=HPV
retrovirus: HIV=human immunodeficiency virus, HTLV
(viral cycle): lytic cycle, lysogenic cycle
(stage of viral infection): attachment, penetration, uncoating, biosynthesis, maturation, lysis
toxin: endotoxin, exotoxin
(branch of biology): genetics, ecology, botany, zoology, microbiology, biochemistry, physiology, anatomy, cell biology=cytology, embryology, paleontology=palaeontology, immunology
specialized cell=specialised cell: sperm cell, egg cell, nerve cell, muscle cell, red blood cell, root hair cell, ciliated cell, palisade cell
(bioelement): carbon, hydrogen, oxygen, nitrogen, phosphorus, sulfur=sulphur
(substance in respiration and photosynthesis): glucose, oxygen, carbon dioxide, water, ATP, lactic acid, ethanol
(cell wall material): cellulose, chitin, peptidoglycan=murein, lignin, pectin
(part of a nucleotide): phosphate group, pentose sugar, nitrogenous base
(part of an amino acid): amino group, carboxyl group, side chain=R group, alpha carbon
monosaccharide: triose, pentose, hexose, tetrose
fatty acid: palmitic acid, stearic acid, oleic acid, linoleic acid, linolenic acid, arachidonic acid
phospholipid: phosphatidylcholine, phosphatidylserine, phosphatidylethanolamine, phosphatidylinositol, sphingomyelin
eicosanoid: prostaglandin, leukotriene, thromboxane
ketone body: acetoacetate, beta-hydroxybutyrate, acetone
(enzyme class): oxidoreductase, transferase, hydrolase, lyase, isomerase, ligase
(model of enzyme action): lock-and-key model=lock and key model, induced fit model=induced fit
(protein event): folding, denaturation, degradation, aggregation, secretion
protein: globular protein, fibrous protein
motor protein: myosin, kinesin, dynein
(adhesion or matrix protein): integrin, cadherin, selectin, fibronectin, laminin, proteoglycan
(molecular machine): ribosome, proteasome, spliceosome, replisome, ATP synthase
(membrane compartment): endosome, lysosome, phagosome, autophagosome, secretory vesicle, peroxisome
ion pump: sodium-potassium pump, proton pump, calcium pump
cell-surface receptor: G protein-coupled receptor=G-protein-coupled receptor=GPCR, receptor tyrosine kinase, ligand-gated ion channel
(stage of cell signalling): reception, transduction, response, termination
(cell cycle regulator): cyclin, cyclin-dependent kinase=Cdk=CDK, p53, retinoblastoma protein=Rb, p21
(cell cycle checkpoint): G1 checkpoint, G2 checkpoint, M checkpoint=spindle checkpoint
(respiratory complex): complex I, complex II, complex III, complex IV
(ribosome site): A site, P site, E site
(step of PCR): denaturation, annealing, extension
(cell by ploidy): haploid cell, diploid cell, polyploid cell
(cell potency): totipotency, pluripotency, multipotency, unipotency
(osmotic outcome): plasmolysis, lysis, crenation, turgor
(cell in gamete formation): spermatogonium, spermatocyte, spermatid, oogonium, oocyte, polar body
DNA: nuclear DNA, mitochondrial DNA=mtDNA, chloroplast DNA, plasmid DNA
(model of DNA replication): semiconservative replication=semi-conservative replication, conservative replication, dispersive replication
(mRNA processing step): capping, splicing, polyadenylation, RNA editing
(genetic marker): single nucleotide polymorphism=SNP, microsatellite=short tandem repeat, restriction fragment length polymorphism=RFLP, copy number variation
cloning vector: plasmid, bacteriophage, cosmid, bacterial artificial chromosome, yeast artificial chromosome
mutation: germline mutation, somatic mutation
mutagen: ultraviolet radiation, X-ray, base analog=base analogue, intercalating agent, alkylating agent
model organism: Escherichia coli=E. coli, yeast, fruit fly=Drosophila, Caenorhabditis elegans=C. elegans, zebrafish, mouse, Arabidopsis
(organism by energy source): photoautotroph, chemoautotroph, photoheterotroph, chemoheterotroph
(bacterial group): Proteobacteria, Cyanobacteria, Firmicutes, Actinobacteria, Bacteroidetes, Spirochaetes, Chlamydiae
(part of a virus): capsid, envelope, genome, spike protein, matrix protein
staining technique: Gram stain, acid-fast stain, endospore stain, capsule stain
stain: crystal violet, safranin, methylene blue, eosin, hematoxylin=haematoxylin, iodine
culture medium: selective medium, differential medium, enriched medium, defined medium
(antimicrobial agent by use): antibiotic, antiseptic, disinfectant, preservative
(biological theory): cell theory, germ theory, endosymbiotic theory, chromosomal theory of inheritance, spontaneous generation, theory of evolution
glycosaminoglycan: hyaluronic acid=hyaluronan, heparin, chondroitin sulfate=chondroitin sulphate, keratan sulfate
nucleoside: adenosine, guanosine, cytidine, thymidine, uridine
(glycolytic intermediate): glucose-6-phosphate, fructose-6-phosphate, dihydroxyacetone phosphate=DHAP, glyceraldehyde-3-phosphate=G3P, 3-phosphoglycerate, phosphoenolpyruvate=PEP
carotenoid: beta-carotene=β-carotene, lycopene, lutein, zeaxanthin
(DNA polymerase of bacteria): DNA polymerase I=DNA pol I, DNA polymerase II=DNA pol II, DNA polymerase III=DNA pol III
RNA polymerase: RNA polymerase I, RNA polymerase II, RNA polymerase III
(genome editing tool): CRISPR=CRISPR-Cas9, zinc finger nuclease, TALEN, meganuclease
(heritable human trait): eye color=eye colour, blood type=blood group, height, skin color=skin colour, hair color=hair colour
(Mendel's pea trait): seed shape, seed color=seed colour, flower color=flower colour, pod shape, plant height, flower position
(biological collection of molecules): genome, transcriptome, proteome, metabolome, epigenome
(laboratory equipment in biology): microscope, centrifuge, incubator, autoclave, spectrophotometer, thermal cycler, inoculating loop
(biological process): photosynthesis, cellular respiration, fermentation, cell division, protein synthesis, DNA replication, diffusion, active transport, phagocytosis, fertilization=fertilisation, digestion, cell death, differentiation=cell differentiation, cell signaling=cell signalling=signal transduction, secretion
(structure of a cell): nucleus, mitochondrion=mitochondria, ribosome, plasma membrane=cell membrane, cell wall, chloroplast, vacuole, Golgi apparatus=Golgi complex=Golgi body, endoplasmic reticulum=ER, lysosome, cytoskeleton, flagellum, cilium, centrosome, peroxisome, cytosol
(substance in a cell): protein, carbohydrate, lipid, DNA=deoxyribonucleic acid, RNA=ribonucleic acid, ATP=adenosine triphosphate, vitamin, water, chlorophyll
(small molecule of metabolism): glucose, oxygen=O2=oxygen gas, carbon dioxide=CO2, water=H2O, ATP, ADP, NADH, NADPH, pyruvate=pyruvic acid, lactate=lactic acid, ethanol, urea, ammonia, phosphate, amino acid, fatty acid, glycerol, acetyl CoA=acetyl-CoA
cell: neuron=nerve cell, muscle cell, red blood cell=erythrocyte, white blood cell=leukocyte, sperm=sperm cell, egg=egg cell=ovum, stem cell, epithelial cell, liver cell=hepatocyte, fat cell=adipocyte, bone cell, cancer cell=tumor cell, fibroblast
muscle cell: smooth muscle cell, cardiac muscle cell=cardiomyocyte, skeletal muscle cell
(cell by organism): plant cell, animal cell, bacterial cell, fungal cell
(event affecting genetic material): mutation=genetic mutation, recombination, replication, transcription, translation, splicing, DNA repair, methylation, transposition, nondisjunction
mutation: gene mutation, chromosomal mutation
recombination: crossing over=crossing-over
cell death: apoptosis=programmed cell death, necrosis
(level of genetic material): genome, chromosome, gene, codon, base pair
(term of inheritance): genotype, phenotype, allele, locus=loci, karyotype, pedigree, gamete
trait: dominant trait, recessive trait
(paired genetic structure): homologous chromosome=homolog=homologue, sister chromatid
membrane: plasma membrane, nuclear envelope=nuclear membrane, thylakoid membrane, inner membrane, outer membrane, tonoplast
enzyme: amylase, pepsin, trypsin, lipase, catalase, lactase, DNA polymerase, RNA polymerase, helicase, ligase=DNA ligase, restriction enzyme=restriction endonuclease, ATP synthase, reverse transcriptase, primase, rubisco=RuBisCO, telomerase, lysozyme, topoisomerase
protein: hemoglobin=haemoglobin, collagen, insulin, actin, myosin, keratin, albumin, tubulin, histone, antibody, elastin, fibrinogen, myoglobin
(chain of amino acids): dipeptide, tripeptide, oligopeptide, polypeptide=polypeptide chain
(stretch of nucleic acid): promoter, exon, intron, operator, terminator, telomere, centromere, enhancer, start codon, stop codon, primer, origin of replication
(biological sequence): DNA sequence=nucleotide sequence=base sequence, amino acid sequence=protein sequence
chemical messenger=signaling molecule=signalling molecule: hormone, neurotransmitter, cytokine, pheromone
(condition of a medium): temperature, pH, substrate concentration, salinity, oxygen concentration, light intensity, osmolarity, pressure
gradient: electrochemical gradient, pressure gradient, temperature gradient
(method of cell and molecular biology): polymerase chain reaction=PCR, gel electrophoresis, DNA sequencing=sequencing, cloning, gene editing=genome editing, cell culture, centrifugation, microscopy, staining, chromatography, blotting
(kind of microbe or agent): bacterium=bacteria, virus, archaeon=archaea, yeast, mold=mould, protozoan=protozoa, alga=algae, prion, viroid
microorganism=microbe: bacterium, archaeon, yeast, protozoan
(bond in a biomolecule): peptide bond, glycosidic bond=glycosidic linkage, ester bond, phosphodiester bond, disulfide bond=disulfide bridge, hydrogen bond=H bond, ionic bond
(property of a pathogen): virulence, drug resistance, infectivity, host range, incubation period
(role of a protein): catalysis, transport, structural support, signaling, movement, storage, defense=defence
(space in a tissue): extracellular matrix, cytoplasm, lumen, nucleoplasm, intermembrane space, periplasm
(bacterial surface or survival structure): capsule, pilus=pili, flagellum, endospore, biofilm, fimbria=fimbriae
organism=living thing=living organism: unicellular organism=single-celled organism, multicellular organism
`;
