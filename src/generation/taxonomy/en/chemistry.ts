import type { SubjectTaxonomy } from '../Taxonomy';

export const CHEMISTRY: SubjectTaxonomy = `
(class of matter): element=chemical element, compound=chemical compound, mixture
mixture: homogeneous mixture, heterogeneous mixture
mixture: solution, suspension, colloid
colloid: emulsion, foam, gel, aerosol, sol
(part of a solution): solute, solvent
solution: saturated solution, unsaturated solution, supersaturated solution
state of matter: solid, liquid, gas, plasma
phase change=phase transition=change of state: melting, freezing=solidification, vaporization=vaporisation, condensation, sublimation, deposition
vaporization: evaporation, boiling
(characteristic temperature): melting point=freezing point, boiling point, triple point, critical point, flash point
(kind of change): physical change, chemical change
(kind of property): physical property, chemical property
(property by dependence on amount): intensive property, extensive property
physical property: density, hardness, malleability, ductility, conductivity, solubility, viscosity, luster=lustre, melting point, boiling point, volatility, surface tension
chemical property: flammability, toxicity, acidity, reactivity, heat of combustion
(chemical particle): atom, molecule, ion, electron
subatomic particle: proton, neutron, electron, positron, neutrino
ion: cation=positive ion, anion=negative ion
(atomic quantity): atomic number=proton number, mass number=nucleon number, atomic mass=relative atomic mass=atomic weight, charge, oxidation state=oxidation number
(variant form): isotope, isomer, allotrope, polymorph
(hydrogen isotope): protium, deuterium, tritium
isotope: carbon-12, carbon-13, carbon-14, uranium-235, uranium-238, plutonium-239, potassium-40, iodine-131, cobalt-60, technetium-99m
element=chemical element: metal, nonmetal=non-metal, metalloid=semimetal
(family of elements): alkali metal, alkaline earth metal, transition metal=transition element, halogen, noble gas=inert gas, lanthanide=lanthanoid, actinide=actinoid, chalcogen
metal: alkali metal, alkaline earth metal, transition metal, lanthanide, actinide
alkali metal: lithium, sodium, potassium, rubidium, cesium=caesium, francium
alkaline earth metal: beryllium, magnesium, calcium, strontium, barium, radium
transition metal: iron, copper, nickel, cobalt, manganese, chromium, titanium, vanadium, silver, gold, platinum, palladium, tungsten, molybdenum, scandium
metal: iron, copper, aluminum=aluminium, zinc, lead, tin, gold, silver, mercury, nickel, magnesium, sodium, potassium, calcium, lithium, platinum, titanium, chromium, uranium, cadmium
actinide: uranium, plutonium, thorium, americium, neptunium, actinium
halogen: fluorine, chlorine, bromine, iodine, astatine
noble gas: helium, neon, argon, krypton, xenon, radon
metalloid: boron, silicon, germanium, arsenic, antimony, tellurium
nonmetal=non-metal: hydrogen, carbon, nitrogen, oxygen, phosphorus, sulfur=sulphur, chlorine, fluorine, selenium, helium
gas: oxygen, nitrogen, hydrogen, carbon dioxide=CO2, carbon monoxide, methane, ammonia, helium, argon, chlorine, water vapor=water vapour, sulfur dioxide=sulphur dioxide
(allotrope of carbon): diamond, graphite, graphene, fullerene, carbon nanotube
alloy: steel, bronze, brass, pewter, solder, amalgam, cast iron
(division of the periodic table): group, period, block
(periodic property): atomic radius, ionization energy=ionisation energy, electron affinity, electronegativity, ionic radius, metallic character
(atomic model): plum pudding model, nuclear model=Rutherford model, Bohr model, quantum mechanical model
quantum number: principal quantum number, angular momentum quantum number=azimuthal quantum number, magnetic quantum number, spin quantum number
atomic orbital: s orbital, p orbital, d orbital, f orbital
molecular orbital: bonding orbital, antibonding orbital, nonbonding orbital
(rule of electron arrangement): Aufbau principle, Pauli exclusion principle, Hund's rule, octet rule
electron: valence electron, core electron
(electron pair): lone pair, bonding pair
(energy state): ground state, excited state
chemical bond: ionic bond=ionic bonding, covalent bond=covalent bonding, metallic bond=metallic bonding, hydrogen bond=hydrogen bonding
covalent bond: single bond, double bond, triple bond
covalent bond: sigma bond=σ bond, pi bond=π bond
covalent bond: polar covalent bond=polar bond, nonpolar covalent bond=nonpolar bond
intermolecular force: hydrogen bond=hydrogen bonding, dipole-dipole interaction=dipole-dipole force=dipole-dipole attraction, London dispersion force=dispersion force=London force, ion-dipole interaction
(bond measure): bond length, bond angle, bond energy=bond enthalpy, bond order, dipole moment
(bonding theory): valence bond theory, molecular orbital theory, VSEPR theory, crystal field theory
chemical formula: empirical formula, molecular formula, structural formula, general formula
chemical equation: molecular equation, complete ionic equation, net ionic equation, half equation
solid: ionic solid, molecular solid, metallic solid, covalent network solid=network solid, amorphous solid
(liquid phenomenon): cohesion, adhesion, surface tension, capillary action=capillarity, viscosity
(class of inorganic compound): acid, base, salt, oxide
acid: strong acid, weak acid
base: strong base, weak base
(conjugate species): conjugate acid, conjugate base
(acid-base species): Lewis acid, Lewis base
acid: hydrochloric acid=HCl, sulfuric acid=sulphuric acid=H2SO4, nitric acid=HNO3, phosphoric acid, acetic acid=ethanoic acid, carbonic acid, hydrofluoric acid, citric acid, formic acid=methanoic acid, perchloric acid
base: sodium hydroxide=NaOH=caustic soda, potassium hydroxide=KOH, calcium hydroxide=slaked lime, ammonia=NH3, magnesium hydroxide, barium hydroxide
salt: sodium chloride=NaCl=table salt, calcium carbonate, copper sulfate=copper sulphate, silver nitrate, potassium nitrate=saltpeter=saltpetre, sodium carbonate, sodium bicarbonate=baking soda=sodium hydrogen carbonate, ammonium chloride, potassium chloride, silver chloride, ammonium nitrate, barium sulfate=barium sulphate
oxide: carbon dioxide, carbon monoxide, sulfur dioxide=sulphur dioxide, nitrogen dioxide, nitric oxide, nitrous oxide, silicon dioxide=silica, iron oxide, aluminum oxide=aluminium oxide=alumina, calcium oxide=quicklime, magnesium oxide
(small molecule): water=H2O, ammonia=NH3, methane=CH4, carbon dioxide=CO2, hydrogen peroxide, hydrogen sulfide=hydrogen sulphide, hydrogen chloride, ozone
anion: chloride, sulfate=sulphate, nitrate, carbonate, phosphate, hydroxide, bicarbonate=hydrogen carbonate, bromide, iodide, fluoride, sulfide=sulphide, nitrite, cyanide, acetate, permanganate
ion: hydrogen ion, hydroxide ion, sodium ion, potassium ion, calcium ion, chloride ion, ammonium ion
indicator: litmus, phenolphthalein, methyl orange, universal indicator, bromothymol blue, methyl red
(test reagent): Benedict's solution=Benedict's reagent, biuret reagent, iodine solution, limewater, bromine water, Tollens' reagent, Fehling's solution
(participant in a reaction): reactant, product, catalyst, intermediate, solvent
reactant: limiting reactant=limiting reagent, excess reactant=excess reagent
(redox participant): oxidizing agent=oxidising agent=oxidant, reducing agent=reductant
(reactive species): nucleophile, electrophile, free radical=radical, leaving group
reaction intermediate: carbocation, carbanion, free radical, carbene
chemical reaction: combustion, neutralization=neutralisation, precipitation, decomposition, synthesis, displacement, polymerization=polymerisation, hydrolysis
(redox process): oxidation, reduction, disproportionation
chemical reaction: exothermic reaction, endothermic reaction
chemical reaction: exergonic reaction, endergonic reaction
chemical reaction: reversible reaction, irreversible reaction
(direction of a reaction): forward reaction, reverse reaction=backward reaction
combustion: complete combustion, incomplete combustion
organic reaction: addition reaction, substitution reaction, elimination reaction, rearrangement, condensation reaction=dehydration synthesis, hydrolysis
organic reaction: hydrogenation, halogenation, hydration, esterification, saponification, nitration, alkylation, acylation, cracking, decarboxylation
(reaction mechanism): SN1 reaction, SN2 reaction, E1 reaction, E2 reaction
(industrial chemical process): Haber process=Haber-Bosch process, contact process, Solvay process, Ostwald process, Bayer process, Hall-Héroult process, chlor-alkali process, Bessemer process
(reaction outcome measure): theoretical yield, actual yield, percent yield=percentage yield, atom economy
concentration: molarity=molar concentration, molality, mole fraction, mass percentage=mass percent, normality, parts per million=ppm
(colligative property): boiling point elevation, freezing point depression, osmotic pressure, vapor pressure lowering=vapour pressure lowering
(factor affecting reaction rate): temperature, concentration, pressure, surface area, catalyst
(kinetic quantity): reaction rate=rate of reaction, rate constant, activation energy, reaction order=order of reaction, half-life, frequency factor
(reaction by order): zero-order reaction, first-order reaction, second-order reaction
catalyst: homogeneous catalyst, heterogeneous catalyst
(equilibrium quantity): equilibrium constant, reaction quotient, rate constant, cell potential
equilibrium constant: solubility product, acid dissociation constant=acid ionization constant, base dissociation constant=base ionization constant, formation constant
(thermodynamic quantity): enthalpy, entropy, Gibbs free energy=free energy=Gibbs energy, internal energy, heat capacity
enthalpy change: enthalpy of formation=heat of formation, enthalpy of combustion=heat of combustion, enthalpy of fusion=heat of fusion, enthalpy of vaporization=heat of vaporization, enthalpy of solution, lattice energy=lattice enthalpy
gas law: Boyle's law, Charles's law=Charles' law, Gay-Lussac's law=Amontons's law, Avogadro's law, Dalton's law, Graham's law, Henry's law, ideal gas law
(chemical law): Hess's law, Le Chatelier's principle=Le Châtelier's principle, Raoult's law, law of conservation of mass, law of definite proportions, law of multiple proportions, Beer-Lambert law=Beer's law
(named chemical equation): Arrhenius equation, Nernst equation, Henderson-Hasselbalch equation, van der Waals equation, Clausius-Clapeyron equation
(gas variable): pressure, volume, temperature, amount of substance
(part of an electrochemical cell): anode, cathode, electrolyte, salt bridge
electrochemical cell: galvanic cell=voltaic cell, electrolytic cell
battery: lead-acid battery, lithium-ion battery, alkaline battery, nickel-cadmium battery
(corrosion protection): galvanizing=galvanising=galvanization, painting, electroplating, alloying, anodizing=anodising
organic compound: hydrocarbon, alcohol, aldehyde, ketone, carboxylic acid, ester, ether, amine, amide, haloalkane=alkyl halide=halogenoalkane, nitrile, thiol
hydrocarbon: alkane, alkene=olefin, alkyne, aromatic hydrocarbon=arene, cycloalkane
alkane: methane, ethane, propane, butane, pentane, hexane, heptane, octane, decane
alkene: ethene=ethylene, propene=propylene, butene, pentene
aromatic compound: benzene, toluene, phenol, naphthalene, aniline, xylene, styrene
alcohol: methanol=methyl alcohol, ethanol=ethyl alcohol, propanol, butanol, glycerol=glycerin, ethylene glycol
solvent: water, ethanol, acetone=propanone, benzene, hexane, chloroform, diethyl ether, toluene
functional group: hydroxyl group, carbonyl group, carboxyl group, amino group, phosphate group, methyl group, sulfhydryl group, nitro group
isomer: structural isomer=constitutional isomer, stereoisomer
stereoisomer: enantiomer=optical isomer, diastereomer
(molecule by chain length): monomer, dimer, oligomer, polymer
polymer: polyethylene=polythene, polypropylene, polystyrene, polyvinyl chloride=PVC, nylon, polyester, Teflon=PTFE, polyurethane, rubber, Kevlar
polymerization=polymerisation: addition polymerization=addition polymerisation, condensation polymerization=condensation polymerisation
(crude oil fraction): gasoline=petrol, diesel, kerosene, naphtha, fuel oil, bitumen, refinery gas
separation method: filtration, distillation, chromatography, crystallization=crystallisation, evaporation, centrifugation, decantation, extraction, sieving
distillation: simple distillation, fractional distillation, steam distillation, vacuum distillation
chromatography: paper chromatography, thin-layer chromatography=TLC, gas chromatography, high-performance liquid chromatography=HPLC
(chromatographic phase): mobile phase, stationary phase
analytical technique: titration, mass spectrometry, infrared spectroscopy=IR spectroscopy, NMR spectroscopy=nuclear magnetic resonance=NMR, X-ray crystallography, calorimetry, gravimetric analysis, flame test, chromatography
laboratory apparatus: beaker, flask, test tube, burette=buret, pipette=pipet, measuring cylinder=graduated cylinder, funnel, crucible, Bunsen burner, condenser, Petri dish
(branch of chemistry): organic chemistry, inorganic chemistry, physical chemistry, analytical chemistry, biochemistry, nuclear chemistry
lanthanide: lanthanum, cerium, neodymium, samarium, europium, gadolinium, ytterbium
(block of the periodic table): s-block, p-block, d-block, f-block
(electron arrangement level): shell, subshell, orbital
(molecular geometry): linear geometry, trigonal planar geometry, tetrahedral geometry, trigonal bipyramidal geometry, octahedral geometry, square planar geometry
hybridization=hybridisation: sp hybridization, sp2 hybridization, sp3 hybridization
(cubic lattice): simple cubic, body-centered cubic=body-centred cubic=BCC, face-centered cubic=face-centred cubic=FCC
(chemical structure type): giant ionic lattice, giant covalent structure, simple molecular structure, metallic lattice
compound: ionic compound, covalent compound=molecular compound
(kind of ion by size): monatomic ion, polyatomic ion
(molecule by polarity): polar molecule, nonpolar molecule=non-polar molecule
(solute by conduction): strong electrolyte, weak electrolyte, nonelectrolyte
(acid-base theory): Arrhenius theory, Brønsted-Lowry theory, Lewis theory
acid: monoprotic acid, diprotic acid, triprotic acid
(titration element): titrant, analyte, indicator, buffer
(logarithmic acidity measure): pH, pOH, pKa, pKb
(stoichiometric quantity): molar mass, molar volume, mass, number of moles, concentration
unit of pressure: pascal, atmosphere, bar, torr, pound per square inch=psi
(elementary step by molecularity): unimolecular reaction, bimolecular reaction, termolecular reaction
(step of a chain reaction): initiation, propagation, termination
(part of a complex): ligand, central metal ion, counterion
ligand: monodentate ligand, bidentate ligand, hexadentate ligand
oxidizing agent: potassium permanganate, potassium dichromate, hydrogen peroxide, ozone, chlorine, nitric acid
(organic reagent): Grignard reagent, lithium aluminum hydride=lithium aluminium hydride, sodium borohydride, thionyl chloride
(named reaction): Diels-Alder reaction, aldol condensation, Friedel-Crafts reaction, Wittig reaction, Claisen condensation, Fischer esterification, Williamson ether synthesis
alcohol: primary alcohol, secondary alcohol, tertiary alcohol
amine: primary amine, secondary amine, tertiary amine
aldehyde: formaldehyde=methanal, acetaldehyde=ethanal, propanal, benzaldehyde
carboxylic acid: formic acid=methanoic acid, acetic acid=ethanoic acid, propanoic acid, butanoic acid=butyric acid, benzoic acid, lactic acid, oxalic acid
(carboxylic acid derivative): ester, amide, acid anhydride, acyl chloride=acid chloride
alkyl group: methyl group, ethyl group, propyl group, butyl group
hydrocarbon: saturated hydrocarbon, unsaturated hydrocarbon
(geometric isomer): cis isomer, trans isomer
conformation: staggered conformation, eclipsed conformation, chair conformation, boat conformation
(electronic or steric effect): inductive effect, resonance, hyperconjugation, steric hindrance
heterocycle: pyridine, pyrrole, furan, thiophene, imidazole
(stage of mass spectrometry): ionization=ionisation, acceleration, deflection, detection
(household chemical): soap, detergent, bleach, vinegar, baking soda
explosive: gunpowder, nitroglycerin=nitroglycerine, TNT, guncotton
(mode of uptake): absorption, adsorption
(platinum-group metal): platinum, palladium, rhodium, ruthenium, iridium, osmium
(post-transition metal): aluminum=aluminium, gallium, indium, tin, thallium, lead, bismuth
(radioactive element): uranium, radium, polonium, thorium, plutonium, radon, technetium
hydrogen halide: hydrogen fluoride, hydrogen chloride, hydrogen bromide, hydrogen iodide
(chlorine oxyanion): hypochlorite, chlorite, chlorate, perchlorate
salt: potassium iodide, sodium sulfate=sodium sulphate, calcium chloride, magnesium chloride, sodium acetate, lead nitrate, zinc sulfate=zinc sulphate, copper carbonate, sodium thiosulfate=sodium thiosulphate, calcium phosphate
(molecule in geometry examples): boron trifluoride, sulfur hexafluoride=sulphur hexafluoride, phosphorus pentachloride, carbon tetrachloride=tetrachloromethane, beryllium chloride, xenon tetrafluoride
haloalkane: chloromethane, dichloromethane, chloroform=trichloromethane, bromoethane, chloroethane, iodomethane
cycloalkane: cyclopropane, cyclobutane, cyclopentane, cyclohexane
ketone: acetone=propanone, butanone, cyclohexanone, acetophenone
alkaloid: caffeine, nicotine, morphine, quinine, atropine, strychnine
oxide: acidic oxide, basic oxide, amphoteric oxide, neutral oxide
(observation of a reaction): color change=colour change, effervescence, precipitate, temperature change, odor=odour
(lab protective item): goggles, lab coat, gloves, fume hood=fume cupboard
(thermodynamic partition): system, surroundings, boundary
(property of a substance): density, melting point=freezing point, boiling point, solubility, hardness, color=colour, odor=odour, electrical conductivity, thermal conductivity, viscosity, reactivity, flammability, malleability, toxicity, vapor pressure=vapour pressure, polarity, acidity, surface tension, luster=lustre
(common chemical): water=H2O, oxygen=O2=oxygen gas, hydrogen=H2=hydrogen gas, nitrogen=N2, carbon dioxide=CO2, ammonia=NH3, methane=CH4, chlorine, hydrochloric acid=HCl, sulfuric acid=sulphuric acid, nitric acid, sodium hydroxide=NaOH, sodium chloride=NaCl=table salt, ethanol, acetic acid, carbon monoxide=CO, sulfur dioxide=SO2, nitrogen dioxide=NO2, hydrogen peroxide, calcium carbonate
element=chemical element: hydrogen, oxygen, carbon, nitrogen, sulfur, phosphorus, chlorine, fluorine, sodium=Na, potassium, calcium, magnesium, aluminum=aluminium, silicon, iron, copper, zinc, silver, gold, lead, mercury, helium, uranium, lithium, bromine, iodine
atom: hydrogen atom, carbon atom, oxygen atom, nitrogen atom, chlorine atom, sulfur atom, sodium atom, helium atom
molecule: water molecule, oxygen molecule, hydrogen molecule, nitrogen molecule, glucose molecule
ion: hydrogen ion, sodium ion, potassium ion, calcium ion, chloride ion, hydroxide ion, iodide ion, ammonium ion, sulfate ion, nitrate ion, carbonate ion
(characteristic of an atom): atomic mass=atomic weight, atomic number, mass number, atomic radius, electronegativity, ionization energy=ionisation energy, electron affinity, oxidation state=oxidation number, electron configuration, formal charge
(quantity of a compound): molecular mass=molecular weight, percent composition, dipole moment, lattice energy
(chemical or physical process): combustion=combustion reaction=burning, electrolysis, neutralization=neutralisation, precipitation, hydrolysis, polymerization, distillation, crystallization, evaporation, filtration, dissociation, adsorption, fermentation, hydrogenation, melting, corrosion
(quantity of a reaction): reaction rate=rate of reaction, activation energy, equilibrium constant, enthalpy change, concentration, temperature, pressure, yield, pH, entropy change, rate constant, free energy change, half-life
(class of compound): acid, base, salt, oxide, alcohol, ester, aldehyde, ketone, hydrocarbon, ether, hydride, amide
(compound by anion): chloride, sulfate=sulphate, nitrate, carbonate, phosphate, sulfide=sulphide, hydroxide, oxide, fluoride, bromide, iodide, acetate, silicate, cyanide
oxide: monoxide, dioxide, trioxide
(attraction between particles): ionic bond, covalent bond, metallic bond, hydrogen bond, dispersion force=London dispersion force=London force, dipole-dipole attraction=dipole-dipole interaction
(use of a chemical): fertilizer=fertiliser, solvent, catalyst, fuel, dye, refrigerant, disinfectant, bleach, explosive, lubricant, preservative, antifreeze, perfume, adhesive, detergent
(physical form of a sample): powder, crystal, vapor=vapour, solution, gel, foam, smoke, droplet
(organic chemical): methane, ethylene=ethene, benzene, methanol, ethanol, acetone, formaldehyde, acetic acid, glycerol, urea, phenol, glucose, toluene, chloroform, butane
butane: n-butane, isobutane
(group in a molecule): methyl group=methyl, hydroxyl group=hydroxyl, carboxyl group, amino group, phosphate group, ethyl group, phenyl group, sulfhydryl group
(laboratory operation): heating, cooling, stirring=mixing, dilution, filtration, drying, weighing, titration
(unit in chemistry): mole=mol, gram, liter=litre, kilojoule=kJ, kelvin, atmosphere=atm, nanometer=nanometre=nm, atomic mass unit=amu
(reference condition): room temperature, absolute zero, standard pressure, body temperature
(chemical notation): chemical symbol, chemical formula, chemical equation, electron configuration, orbital diagram
polymer: polyamide, polyester, polyethylene, polystyrene, polypropylene, polyurethane
polyamide: nylon, Kevlar
solution: aqueous solution, solid solution
(salt by water content): hydrate, anhydrous salt
(topic of chemistry): stoichiometry, thermochemistry, kinetics=chemical kinetics, chemical equilibrium, nomenclature, electrochemistry, isomerism, chemical bonding
matter: pure substance, mixture
organic compound=organic molecule: hydrocarbon, alcohol, carbohydrate, ester, amine
`;
