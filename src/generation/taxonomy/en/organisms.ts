import type { SubjectTaxonomy } from '../Taxonomy';

export const ORGANISMS: SubjectTaxonomy = `
taxonomic rank: domain, kingdom, phylum, class, order, family, genus, species
(domain of life): Bacteria=Eubacteria, Archaea, Eukarya=Eukaryota
(kingdom of life): Animalia, Plantae, Fungi, Protista=Protoctista, Monera
organism: prokaryote, eukaryote
prokaryote: bacterium, archaeon
eukaryote: animal, plant, fungus, protist
animal: vertebrate, invertebrate
vertebrate: fish, amphibian, reptile, bird, mammal
invertebrate: sponge, cnidarian, flatworm, nematode=roundworm, annelid=segmented worm, mollusk=mollusc, arthropod, echinoderm, rotifer
(animal phylum): Porifera, Cnidaria, Platyhelminthes, Nematoda, Annelida, Mollusca, Arthropoda, Echinodermata, Chordata
arthropod: insect, arachnid, crustacean, myriapod, trilobite
insect: ant, bee, wasp, beetle, butterfly, moth, fly, mosquito, grasshopper, termite, aphid, dragonfly, cockroach, flea
arachnid: spider, scorpion, tick, mite
crustacean: crab, lobster, shrimp, crayfish, barnacle, krill, copepod
mollusk=mollusc: gastropod, bivalve, cephalopod, chiton
mollusk=mollusc: snail, slug, clam, oyster, mussel, scallop, squid, octopus
cnidarian: jellyfish, coral, sea anemone, hydra
echinoderm: sea star=starfish, sea urchin, sea cucumber, brittle star, sand dollar
fish: shark, salmon, trout, cod, tuna, herring, eel, carp, lamprey, hagfish, sardine
amphibian: frog, salamander, caecilian
reptile: snake, lizard, turtle, crocodile, alligator, tuatara
bird: eagle, hawk, owl, penguin, ostrich, finch, sparrow, pigeon, duck, goose, chicken, parrot, hummingbird, crow
mammal: monotreme, marsupial, placental mammal=eutherian
mammal: primate, rodent, bat, cetacean, ungulate, marsupial
mammal: lion, tiger, wolf, bear, fox, deer, elephant, whale, rabbit, lynx, bison=buffalo, giraffe, zebra, seal, otter, moose, cat, dog
rodent: mouse, rat, squirrel, beaver, hamster, guinea pig
marsupial: kangaroo, koala, opossum, wombat
primate: ape, monkey, lemur, tarsier
ape: chimpanzee, gorilla, orangutan, bonobo, gibbon
hominin: Homo sapiens=modern human, Homo erectus, Homo habilis, Neanderthal=Homo neanderthalensis, Australopithecus, Denisovan, Ardipithecus, Paranthropus
dinosaur: theropod, sauropod, ornithopod, ceratopsian, stegosaur
protist: amoeba=ameba, paramecium, euglena, diatom, dinoflagellate, slime mold=slime mould, Plasmodium, trypanosome
alga: green alga, red alga, brown alga, golden alga
fungus: yeast, mold=mould, mushroom
(fungal phylum): Ascomycota, Basidiomycota, Zygomycota, Chytridiomycota, Glomeromycota
(fungal structure): hypha, spore, sporangium, ascus, basidium, septum
plant: bryophyte, fern, gymnosperm, angiosperm=flowering plant, horsetail, club moss=lycophyte
bryophyte: moss, liverwort, hornwort
gymnosperm: conifer, cycad, ginkgo, gnetophyte
angiosperm=flowering plant: monocot=monocotyledon, dicot=dicotyledon=eudicot
(plant growth form): tree, shrub, herb, grass, vine
tree: oak, pine, maple, birch, beech, spruce, fir, willow, eucalyptus, palm, cedar, elm
plant organ: root, stem, leaf, flower, fruit, seed
(part of a flower): sepal, petal, stamen, carpel=pistil, receptacle
(reproductive part of a flower): anther, filament, stigma, style, ovary, ovule, pollen tube
(part of a seed): seed coat=testa, endosperm, cotyledon, radicle, plumule, hypocotyl
plant tissue: xylem, phloem, epidermis, meristem, parenchyma, collenchyma, sclerenchyma
vascular tissue: xylem, phloem
meristem: apical meristem, vascular cambium, cork cambium, intercalary meristem
plant cell: guard cell, tracheid, vessel element, sieve-tube element=sieve tube element, companion cell, root hair cell, palisade cell
(part of a leaf): cuticle, stoma, palisade mesophyll, spongy mesophyll, petiole, vascular bundle, epidermis
(part of a root): root cap, root hair, cortex, endodermis, pericycle, pith, Casparian strip
(storage or propagation organ): bulb, tuber, rhizome, corm, stolon=runner
plant hormone: auxin, gibberellin, cytokinin, abscisic acid=ABA, ethylene=ethene, brassinosteroid
tropism: phototropism, gravitropism=geotropism, thigmotropism, hydrotropism, chemotropism
(plant process): photosynthesis, transpiration, respiration, germination, pollination, translocation, fertilization=fertilisation, seed dispersal
pollination: self-pollination, cross-pollination
(plant generation): gametophyte, sporophyte
(plant by habitat): xerophyte, hydrophyte, mesophyte, halophyte, epiphyte
(limiting factor of photosynthesis): light intensity, temperature, carbon dioxide concentration
reproduction: sexual reproduction, asexual reproduction
asexual reproduction: binary fission, budding, fragmentation, parthenogenesis, vegetative propagation=vegetative reproduction
(mode of bearing young): oviparity, viviparity, ovoviviparity
(life stage of an insect): egg, larva, pupa, nymph, adult
(body symmetry): radial symmetry, bilateral symmetry, asymmetry
skeleton: exoskeleton, endoskeleton, hydrostatic skeleton
(body cavity plan): acoelomate, pseudocoelomate, coelomate=eucoelomate
(developmental lineage): protostome, deuterostome
(chordate feature): notochord, dorsal hollow nerve cord, pharyngeal slit, post-anal tail
(body covering): feather, fur, scale, shell
(animal appendage): wing, fin, antenna, tentacle, tail, claw, beak, horn
(gas exchange organ): gill, lung, trachea, skin, book lung
(animal by heat source): endotherm, ectotherm
(characteristic of life): growth, reproduction, respiration, excretion, nutrition, movement, sensitivity
(animal behavior): migration, hibernation, courtship, foraging, territoriality, estivation=aestivation, parental care
(defence adaptation): camouflage, mimicry, warning coloration=aposematism
(mechanism of evolution): natural selection, genetic drift, gene flow, mutation, nonrandom mating=non-random mating
natural selection: stabilizing selection=stabilising selection, directional selection, disruptive selection=diversifying selection, sexual selection, frequency-dependent selection, kin selection
genetic drift: founder effect, bottleneck effect=population bottleneck
(evolutionary pattern): convergent evolution, divergent evolution, coevolution, punctuated equilibrium, gradualism
speciation: allopatric speciation, sympatric speciation, parapatric speciation, peripatric speciation
reproductive isolation: temporal isolation, habitat isolation, behavioral isolation=behavioural isolation, mechanical isolation, gametic isolation, hybrid sterility, hybrid inviability
(comparative structure): homologous structure, analogous structure, vestigial structure
(evidence for evolution): fossil record, comparative anatomy, embryology, biogeography, molecular biology
(phylogenetic group): monophyletic group=clade, paraphyletic group, polyphyletic group, outgroup
(organism by nutrition): autotroph, heterotroph
(role in a food chain): producer, consumer, decomposer
consumer: primary consumer, secondary consumer, tertiary consumer
consumer: herbivore, carnivore, omnivore, detritivore, scavenger
(role in an interaction): predator, prey, parasite, host, competitor, pollinator
(species interaction): predation, competition, mutualism, commensalism, parasitism, herbivory, amensalism
symbiosis: mutualism, commensalism, parasitism
competition: intraspecific competition, interspecific competition
species: keystone species, invasive species, endemic species, pioneer species, indicator species, endangered species, foundation species
ecological succession=succession: primary succession, secondary succession
(ecological unit): population, community, ecosystem, biome, biosphere, habitat, niche
ecological factor: biotic factor, abiotic factor
abiotic factor: temperature, light, humidity, salinity, pH, rainfall, wind
biome: tundra, taiga=boreal forest, desert, savanna=savannah, tropical rainforest=tropical rain forest, temperate forest=temperate deciduous forest, temperate grassland, chaparral
aquatic ecosystem: coral reef, estuary, wetland, lake, river, kelp forest, open ocean, pond
wetland: marsh, swamp, bog, fen, mangrove
(ocean zone): intertidal zone, neritic zone, oceanic zone, benthic zone, abyssal zone, photic zone, aphotic zone
plankton: phytoplankton, zooplankton
biogeochemical cycle: carbon cycle, nitrogen cycle, water cycle=hydrologic cycle=hydrological cycle, phosphorus cycle, sulfur cycle=sulphur cycle
(step of the nitrogen cycle): nitrogen fixation, nitrification, denitrification, ammonification, assimilation
population growth: exponential growth, logistic growth
(population measure): population size, population density, carrying capacity, growth rate, age structure
biodiversity=biological diversity: genetic diversity, species diversity, ecosystem diversity
(threat to biodiversity): habitat loss=habitat destruction, pollution, climate change, overexploitation=overharvesting, invasive species, disease
(field sampling method): quadrat, transect, mark and recapture=mark-recapture, pitfall trap
chordate: vertebrate, tunicate=sea squirt, lancelet=amphioxus
fish: jawless fish, cartilaginous fish, bony fish
bony fish: ray-finned fish, lobe-finned fish
cartilaginous fish: shark, ray, skate, chimaera
(vertebrate class): Mammalia, Aves, Reptilia, Amphibia, Chondrichthyes, Actinopterygii
(insect order): Coleoptera, Lepidoptera, Diptera, Hymenoptera, Hemiptera, Orthoptera, Odonata
annelid: earthworm, leech, polychaete
flatworm: planarian, tapeworm, fluke
myriapod: centipede, millipede
(marine mammal): whale, dolphin, seal, sea otter, walrus, manatee, sea lion, polar bear
whale: blue whale, humpback whale, sperm whale, killer whale=orca, gray whale=grey whale
(wild cat): lion, tiger, leopard, cheetah, jaguar, cougar=puma=mountain lion, lynx
canid: wolf, fox, coyote, jackal, dingo
bear: polar bear, brown bear, black bear, giant panda
ungulate: horse, deer, antelope, giraffe, zebra, rhinoceros, hippopotamus, camel, bison, pig
monotreme: platypus, echidna
monkey: baboon, macaque, marmoset, capuchin, howler monkey, spider monkey
bird of prey=raptor: eagle, hawk, falcon, owl, vulture, osprey
seabird: albatross, gull, penguin, puffin, tern, pelican, cormorant
(extinct animal): mammoth, dodo, passenger pigeon, thylacine=Tasmanian tiger, mastodon, saber-toothed cat=sabre-toothed cat, great auk
dinosaur: Tyrannosaurus=T. rex, Triceratops, Stegosaurus, Velociraptor, Diplodocus, Allosaurus, Iguanodon
(Mesozoic reptile group): dinosaur, pterosaur, plesiosaur, ichthyosaur, mosasaur
(fossil invertebrate): trilobite, ammonite, brachiopod, crinoid, graptolite, belemnite
(insect body section): head, thorax, abdomen
(part of a mollusc): mantle, foot, visceral mass, radula, shell, siphon
(cnidarian body form): polyp, medusa
(caste of social insects): queen, worker, drone, soldier
(excretory structure): kidney, nephridium, Malpighian tubule, flame cell, contractile vacuole
circulatory system: open circulatory system, closed circulatory system
(stomach chamber of a ruminant): rumen, reticulum, omasum, abomasum
metamorphosis: complete metamorphosis, incomplete metamorphosis
fertilization=fertilisation: internal fertilization=internal fertilisation, external fertilization=external fertilisation
(stage of embryonic development): fertilization, cleavage, gastrulation, neurulation, organogenesis
(mode of locomotion): swimming, flying, walking, crawling, burrowing, climbing
(mating system): monogamy, polygyny, polyandry, promiscuity
behavior=behaviour: innate behavior=innate behaviour, learned behavior=learned behaviour
(simple innate response): reflex, taxis, kinesis, fixed action pattern
adaptation: structural adaptation, behavioral adaptation=behavioural adaptation, physiological adaptation=functional adaptation
mimicry: Batesian mimicry, Müllerian mimicry, aggressive mimicry
variation: continuous variation, discontinuous variation
variation: genetic variation, environmental variation
(scale of evolution): microevolution, macroevolution
(reproductive barrier): prezygotic barrier, postzygotic barrier
(theory of species change): Darwinism, Lamarckism, creationism, saltationism
(species concept): biological species concept, morphological species concept, phylogenetic species concept, ecological species concept
(population genetics measure): allele frequency, genotype frequency, fitness, heritability, heterozygosity
(life history strategy): r-selection, K-selection
(breeding schedule): semelparity, iteroparity
(population regulator): density-dependent factor, density-independent factor
(dispersion pattern): clumped dispersion, uniform dispersion, random dispersion
niche: fundamental niche, realized niche=realised niche
(community measure): species richness, species evenness, biomass, productivity
ecological pyramid: pyramid of numbers, pyramid of biomass, pyramid of energy
primary productivity: gross primary productivity=GPP, net primary productivity=NPP
ecosystem service: provisioning service, regulating service, supporting service, cultural service
(conservation measure): captive breeding, seed bank, nature reserve=protected area, reforestation, wildlife corridor, reintroduction
(plant by life span): annual, biennial, perennial
plant: vascular plant=tracheophyte, nonvascular plant=non-vascular plant
plant: C3 plant, C4 plant, CAM plant
flowering plant: rose, orchid, lily, sunflower, daisy, tulip, cactus, dandelion, water lily
(botanical fruit type): berry, drupe, pome, nut, capsule, achene
root: taproot, fibrous root, adventitious root
(part of a tree trunk): bark, cambium, sapwood, heartwood, pith
(part of a shoot): node, internode, axillary bud, apical bud=terminal bud, petiole
(plant water pathway): apoplast pathway, symplast pathway, transmembrane pathway
(propagation method): grafting, cutting, layering, micropropagation
(gamete or spore organ): archegonium, antheridium, sporangium
plant disease: tobacco mosaic disease, rose black spot, potato blight, ash dieback, Dutch elm disease, powdery mildew
tree: ash, hazel, alder, poplar, hawthorn, yew, sycamore, chestnut, hickory, walnut, aspen, holly
conifer: pine, spruce, fir, larch, cedar, redwood, juniper, cypress, hemlock, yew
(tropical tree): mahogany, teak, baobab, acacia, kapok, mangrove, coconut palm, fig, ebony
(plant family): Asteraceae, Poaceae, Fabaceae, Rosaceae, Orchidaceae, Brassicaceae, Solanaceae, Lamiaceae, Apiaceae
(aquatic plant or alga): seagrass, kelp, pondweed, duckweed, reed, water hyacinth, cattail
carnivorous plant: Venus flytrap, pitcher plant, sundew, bladderwort
songbird: robin, blackbird, thrush, warbler, wren, starling, swallow, finch, sparrow, lark
(water bird): duck, goose, swan, heron, flamingo, crane, stork, grebe
(flightless bird): ostrich, emu, kiwi, penguin, cassowary, rhea, moa
snake: python, boa, cobra, viper, mamba, garter snake
lizard: gecko, iguana, chameleon, skink, monitor lizard
(freshwater fish): pike, perch, carp, trout, catfish, minnow, stickleback, cichlid, guppy
shark: great white shark, whale shark, hammerhead shark, tiger shark, basking shark, bull shark
deer: red deer, roe deer, white-tailed deer, reindeer=caribou, moose, fallow deer
(small mammal): shrew, mole, hedgehog, vole, hare, weasel, badger, raccoon, skunk, lemming
(mammal order): Primates, Rodentia, Carnivora, Chiroptera, Artiodactyla, Perissodactyla, Lagomorpha, Proboscidea
(plant defence): thorn, trichome, toxin, waxy cuticle, bark
(animal product of secretion): venom, silk, ink, pheromone, mucus, wax
(habitat): forest, meadow, pond, stream, hedgerow, rocky shore, heath, salt marsh, cave, sand dune
(protist group): ciliate, flagellate, apicomplexan, foraminiferan, radiolarian
fungus: Penicillium, Aspergillus, Saccharomyces, Candida, Rhizopus, Neurospora, Amanita
(part of an amniotic egg): amnion, chorion, allantois, yolk sac, albumen, shell
(fish fin): dorsal fin, pectoral fin, pelvic fin, anal fin, caudal fin
(major group of organisms): animal, plant, fungus=fungi, bacterium, archaeon, alga, lichen, protozoan
(group of animals): mammal, bird, fish, reptile, amphibian, insect, spider, crustacean, snail, bivalve, worm, jellyfish, sponge, coral, cephalopod, sea star=starfish
animal: dog, cat, horse, cow=cattle, pig=hog=swine, sheep, goat, mouse, rat, wolf, fox, rabbit, deer, bear, lion, elephant, monkey, whale, seal, bat, chicken, frog, snake, bee, ant, shark, butterfly, turtle, camel
bee: honeybee=honey bee, bumblebee
cephalopod: cuttlefish, squid, octopus, nautilus
ruminant: cattle, sheep, goat, deer, giraffe, antelope
(group of plants): moss, fern, conifer, flowering plant=angiosperm, liverwort, cycad, horsetail, club moss, hornwort
(part of a plant): root, leaf, flower, fruit, seed, stem, bark, bud, pollen, cone, thorn, tuber, spore
(plant tissue or cell): epidermis, xylem, phloem, cambium, mesophyll, cortex, pith, stoma=stomata, root hair, cuticle, endodermis
(plant substance): cellulose, starch, lignin, chlorophyll, resin, nectar, tannin, latex, wax, sap
(animal body part): wing, beak, tail, fin, gill, antenna, claw, fur, feather, scale, shell, horn, hoof, tentacle, jaw, tusk
habitat: forest, grassland, ocean, lake, river, wetland, desert, tundra, cave, coral reef, estuary, farmland
forest: rainforest=rain forest, deciduous forest, boreal forest=taiga
(evolutionary process): mutation, natural selection, genetic drift, gene flow, speciation, extinction, hybridization=hybridisation, recombination, domestication, coevolution
(life process): reproduction=procreation, growth, feeding, respiration, excretion, locomotion, communication, homeostasis, dispersal
(activity of animals): mating, courtship, foraging, migration, hibernation, nesting, grooming, parental care, territorial defense, play
(resource or condition): sunlight, water, temperature, food, oxygen, wind, salinity, soil, shelter, humidity
(trait of a species): body size, coloration=colouration, lifespan=life span=longevity, diet, geographic range, gestation period, litter size, social behavior
(food of animals): grass, seed, fruit, nectar, carrion, insect, plankton, fish, leaf, detritus
(animal by sex and age): male, female, juvenile
(relative in a lineage): ancestor, offspring=progeny, sibling, mate
(living things of a region): flora, fauna
(marine animal): whale, seal, shark, herring, cod, tuna, jellyfish, coral, oyster, sea urchin, krill, squid, sea turtle, crab, dolphin
(ecological concept): food chain, niche=ecological niche, nutrient cycle, succession=ecological succession, biodiversity=biological diversity, biomass, carrying capacity, trophic level
(subdivision of a species): subspecies, breed, cultivar, strain
(step in human evolution): bipedalism, tool use, control of fire, language, brain enlargement
(plant nutrient element): nitrogen, phosphorus, potassium, magnesium, calcium, sulfur=sulphur, iron, zinc, boron
(animal home): nest, burrow, den, hive, web, cocoon
(field of biology): taxonomy, genetics, ecology, physiology, anatomy, cell biology, ethology, evolutionary biology, neuroscience, immunology, biochemistry, paleontology=palaeontology
`;
