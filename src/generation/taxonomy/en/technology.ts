import type { SubjectTaxonomy } from '../Taxonomy';

export const TECHNOLOGY: SubjectTaxonomy = `
engineering: civil engineering, mechanical engineering, electrical engineering, chemical engineering, aerospace engineering, software engineering, biomedical engineering, environmental engineering, industrial engineering
(field of technology): biotechnology, nanotechnology, information technology, robotics, telecommunications
(industrial revolution): First Industrial Revolution, Second Industrial Revolution, Digital Revolution=Third Industrial Revolution, Fourth Industrial Revolution=Industry 4.0
(agricultural transformation): Neolithic Revolution, British Agricultural Revolution, Green Revolution
invention: wheel, printing press, compass, gunpowder, paper, steam engine, telegraph, telephone, light bulb, radio, telescope, mechanical clock
textile machine: spinning jenny, water frame, spinning mule, flying shuttle, power loom, cotton gin, Jacquard loom, sewing machine
(textile process): spinning, weaving, knitting, dyeing, carding, bleaching
energy source: renewable energy, fossil fuel, nuclear power=nuclear energy
energy source: coal, oil=petroleum=crude oil, natural gas, nuclear power=nuclear energy, hydropower=hydroelectric power=hydroelectricity, wind power=wind energy, solar power=solar energy, biomass
renewable energy: solar power=solar energy, wind power=wind energy, hydropower=hydroelectric power=hydroelectricity, geothermal energy=geothermal power, biomass=bioenergy, tidal power=tidal energy, wave power=wave energy
fossil fuel: coal, oil=petroleum=crude oil, natural gas, oil shale, tar sands=oil sands
coal: lignite=brown coal, sub-bituminous coal, bituminous coal, anthracite
fuel: wood=firewood, charcoal, coal, coke, peat, gasoline=petrol, diesel, kerosene, natural gas, hydrogen, propane
biofuel: bioethanol, biodiesel, biogas, wood pellet
nuclear fuel: uranium, plutonium, thorium
nuclear reactor: pressurized water reactor=pressurised water reactor=PWR, boiling water reactor=BWR, breeder reactor, gas-cooled reactor, heavy water reactor, molten salt reactor
nuclear accident: Chernobyl=Chernobyl disaster, Fukushima=Fukushima disaster, Three Mile Island, Windscale fire
(industrial disaster): Bhopal disaster, Deepwater Horizon, Exxon Valdez, Triangle Shirtwaist fire, Love Canal
(step of the nuclear fuel cycle): mining, enrichment, fuel fabrication, reprocessing, disposal
(part of a power station): boiler, turbine, generator, condenser, cooling tower, transformer
(stage of electricity supply): generation, transmission, distribution, storage, consumption
transformer: step-up transformer, step-down transformer
turbine: steam turbine, gas turbine, wind turbine, water turbine
(part of a wind turbine): blade, nacelle, tower, gearbox, generator
(solar technology): photovoltaics=solar PV, concentrated solar power, solar water heating, passive solar design
energy storage: battery, pumped storage=pumped hydro, flywheel, compressed air, supercapacitor
(stage of the oil industry): exploration, drilling, refining, transportation, marketing
(early power source): water wheel=waterwheel, windmill, steam engine, draft animal=draught animal
engine: steam engine, internal combustion engine, jet engine, rocket engine, electric motor, Stirling engine
internal combustion engine: gasoline engine=petrol engine, diesel engine, Wankel engine
(engine stroke): intake stroke, compression stroke, power stroke, exhaust stroke
(engine part): piston, cylinder, crankshaft, camshaft, valve, spark plug, connecting rod, flywheel, carburetor=carburettor
(vehicle part): engine, transmission=gearbox, brake, clutch, suspension, chassis, tire=tyre, axle
(thermal machine): heat engine, heat pump, refrigerator, heat exchanger
(part of a refrigeration circuit): compressor, condenser, evaporator, expansion valve
machine element: gear, bearing, shaft, spring, cam, belt, chain, pulley, linkage
gear: spur gear, bevel gear, helical gear, worm gear, rack and pinion
(mechanism motion): rotary motion, linear motion, reciprocating motion, oscillating motion
(power transmission technology): hydraulics, pneumatics
fastener: screw, bolt, nail, rivet, staple
hand tool: hammer, saw, chisel, screwdriver, wrench=spanner, pliers, drill, file
machine tool: lathe, milling machine, drill press, grinder, laser cutter
(manufacturing process): casting, forging, machining, welding, extrusion, rolling, injection molding=injection moulding, stamping, 3D printing=additive manufacturing
(joining method): welding, soldering, brazing, riveting, gluing
heat treatment: annealing, quenching, tempering, case hardening, normalizing=normalising
(stage of metal production): mining, smelting, refining, alloying, casting
furnace: blast furnace, electric arc furnace, open-hearth furnace, basic oxygen furnace, bloomery
(ferrous material): pig iron, cast iron, wrought iron, steel
steel: mild steel, stainless steel, high-carbon steel, tool steel
metal: ferrous metal, non-ferrous metal=nonferrous metal
mining: open-pit mining=opencast mining, strip mining, underground mining, placer mining, mountaintop removal
(class of material): metal, ceramic, polymer, composite, semiconductor
material: wood=timber, metal, plastic, glass, paper, rubber, leather, stone, ceramic
building material: concrete, steel, brick, wood=timber, stone, glass, adobe, plaster, asphalt
(ingredient of concrete): cement, sand, gravel, water
wood=timber: hardwood, softwood
(manufactured board): plywood, MDF=medium-density fibreboard, chipboard=particleboard, hardboard
plastic: thermoplastic, thermoset=thermosetting plastic
ceramic: porcelain, earthenware, stoneware
composite: fiberglass=fibreglass, carbon fiber=carbon fibre, reinforced concrete, plywood
fiber=fibre: cotton, wool, silk, linen=flax, hemp, jute, nylon, polyester, rayon, acrylic
(mechanical property): strength, hardness, toughness, stiffness, ductility, elasticity, brittleness, plasticity
strength: tensile strength, compressive strength, shear strength, yield strength
(failure mode): fatigue, creep, corrosion, buckling, fracture, wear
(structural element): beam, column, arch, truss, slab, foundation, cable, wall
(structural load): dead load, live load, wind load, seismic load
bridge: beam bridge, arch bridge, suspension bridge, cable-stayed bridge, truss bridge, cantilever bridge
dam: gravity dam, arch dam, embankment dam, buttress dam
dam: Hoover Dam, Three Gorges Dam, Aswan High Dam=Aswan Dam, Itaipu Dam, Grand Coulee Dam
infrastructure: road, railway=railroad, canal, bridge, tunnel, port=harbor=harbour, airport, dam, pipeline, aqueduct, sewer
(utility): electricity, water supply, gas, sewerage, telecommunications
(water treatment step): screening, coagulation, sedimentation, filtration, disinfection, aeration
(wastewater treatment stage): primary treatment, secondary treatment, tertiary treatment
(water supply option): desalination, rainwater harvesting, water transfer, groundwater extraction, water recycling
transport=transportation: road transport, rail transport, air transport, water transport, pipeline transport
vehicle: car=automobile, bus, truck=lorry, train, bicycle=bike, motorcycle, tram=streetcar, ship, airplane=aeroplane=plane
(early means of transport): horse, camel, chariot, wagon, stagecoach, canoe, steamboat
public transport=public transit: bus, tram=streetcar, subway=metro, commuter rail, ferry
locomotive: steam locomotive, diesel locomotive, electric locomotive
ship: container ship, tanker, bulk carrier, ferry, ocean liner, icebreaker
(historic ship): trireme, longship, caravel, carrack, galleon, junk, dhow, clipper
aircraft: airplane=aeroplane, helicopter, glider, airship, balloon, drone
(part of an aircraft): fuselage, wing, rudder, aileron, elevator, landing gear, propeller, cockpit
(force in flight): lift, drag, thrust, weight
(axis of rotation): pitch, roll, yaw
(space vehicle): rocket, satellite, space probe, space station, rover, lander
orbit: low Earth orbit=LEO, medium Earth orbit, geostationary orbit, polar orbit
navigation instrument: compass, astrolabe, sextant, chronometer, radar, sonar
timekeeping device: sundial, water clock, hourglass, pendulum clock, quartz clock, atomic clock
(communication technology): telegraph, telephone, radio, television, fax, email=e-mail, postal service
modulation: amplitude modulation, frequency modulation, phase modulation, pulse-code modulation
signal: analog signal=analogue signal, digital signal
(part of a radio link): transmitter, receiver, antenna=aerial, amplifier, modulator
(mobile network generation): 2G, 3G, 4G, 5G
electronic circuit: amplifier, oscillator, rectifier, filter, voltage regulator, comparator
transistor: bipolar junction transistor=BJT, field-effect transistor=FET
(bipolar transistor terminal): emitter, base, collector
(field-effect transistor terminal): source, gate, drain
diode: light-emitting diode=LED, Zener diode, photodiode, laser diode
semiconductor: silicon, germanium, gallium arsenide, silicon carbide
semiconductor: n-type semiconductor, p-type semiconductor, intrinsic semiconductor
(part of a control system): sensor, controller, actuator, feedback loop
control system: open-loop system, closed-loop system
lamp: incandescent lamp=incandescent bulb, fluorescent lamp, LED lamp, gas lamp, oil lamp, arc lamp
household appliance: refrigerator=fridge, washing machine, vacuum cleaner, dishwasher, microwave oven, air conditioner, kettle, toaster
(printing method): woodblock printing, movable type, lithography, screen printing, offset printing, inkjet printing
(writing surface): clay tablet, papyrus, parchment, paper
(production approach): craft production, mass production, lean manufacturing=lean production, putting-out system=cottage industry=domestic system
industry: textile industry, steel industry, automotive industry=automobile industry=car industry, chemical industry, pharmaceutical industry, oil industry, shipbuilding, electronics industry
industry: heavy industry, light industry
car maker: Ford Motor Company, General Motors=GM, Toyota, Volkswagen, Chrysler, Honda, BMW, Nissan
(primary industry): agriculture=farming, fishing, forestry, mining, hunting
agriculture=farming: subsistence farming=subsistence agriculture, commercial farming=commercial agriculture
agriculture: arable farming, pastoral farming=livestock farming, mixed farming
agriculture: intensive farming=intensive agriculture, extensive farming=extensive agriculture
agriculture: organic farming, shifting cultivation=slash-and-burn agriculture, plantation agriculture, nomadic herding, dairy farming, market gardening, ranching
(cultivation practice): crop rotation, monoculture, intercropping, terracing, irrigation, contour plowing=contour ploughing, no-till farming, agroforestry, mulching
(farm task): plowing=ploughing, sowing, weeding, harvesting, threshing, winnowing
farm implement: plow=plough, hoe, sickle, scythe, seed drill, tractor, combine harvester, reaper, harrow
irrigation: drip irrigation, sprinkler irrigation, flood irrigation=surface irrigation
(soilless or water farming): hydroponics, aeroponics, aquaculture=fish farming
cereal=grain: wheat, rice, maize=corn, barley, oat, rye, millet, sorghum
legume: soybean=soya bean, pea, lentil, chickpea, peanut=groundnut, alfalfa, clover
root crop: potato, cassava=manioc, yam, sweet potato, taro, turnip, sugar beet
cash crop: cotton, tobacco, sugarcane=sugar cane, coffee, tea, cocoa=cacao, rubber, indigo, oil palm, banana
crop: wheat, rice, maize=corn, barley, potato, soybean, cotton, tobacco, sugarcane=sugar cane, squash, tomato, olive, grape
spice: pepper, cinnamon, nutmeg, clove, ginger, saffron
livestock: cattle=cow, sheep, goat, pig=swine, chicken, horse, donkey, camel, llama, water buffalo
(animal product): meat, milk, egg, wool, leather, honey
meat: beef, pork, lamb, poultry, venison
agrochemical: fertilizer=fertiliser, pesticide
pesticide: insecticide, herbicide=weedkiller, fungicide, rodenticide
(plant nutrient): nitrogen, phosphorus, potassium, magnesium, calcium, sulfur=sulphur
fertilizer=fertiliser: manure, compost, guano, urea, ammonium nitrate, superphosphate, potash
food preservation: drying, salting, smoking, canning, freezing, pickling, pasteurization=pasteurisation, irradiation
cooking method: boiling, frying, baking, roasting, grilling, steaming
(technical drawing): orthographic projection, isometric drawing, perspective drawing, exploded view, section view
(stage of product design): design brief, research, specification, prototyping, testing, evaluation
power station=power plant: coal-fired power station, nuclear power plant, hydroelectric plant, wind farm, solar farm, gas-fired power station
(electricity demand level): base load=baseload, peak load, intermediate load
(part of an electric motor): stator, rotor, commutator, brush
electric motor: induction motor, synchronous motor, stepper motor, servo motor=servomotor, DC motor
(AC power quantity): real power=active power, reactive power, apparent power, power factor
(electrical safety device): fuse, circuit breaker, residual-current device=RCD, earth wire, surge protector
(power converter): rectifier, inverter, transformer, voltage regulator
filter: low-pass filter, high-pass filter, band-pass filter, band-stop filter
sensor: temperature sensor, pressure sensor, light sensor, accelerometer, gyroscope, proximity sensor, strain gauge
display: cathode-ray tube=CRT, liquid-crystal display=liquid crystal display=LCD, OLED, plasma display
(recording medium): phonograph record=vinyl record, cassette, compact disc=CD, videotape, photographic film
(chip fabrication step): photolithography, etching, doping, deposition, oxidation, packaging
(fluid machine): pump, compressor, fan, turbine
valve: gate valve, ball valve, check valve, butterfly valve, relief valve
(precision measuring tool): caliper=calliper, micrometer, dial gauge, spirit level, tape measure
(machining operation): turning, milling, drilling, grinding, boring, reaming
(plastic forming process): injection molding=injection moulding, blow molding=blow moulding, vacuum forming, extrusion, compression molding=compression moulding
(steel microstructure): ferrite, austenite, martensite, pearlite, cementite, bainite
(crystal defect): vacancy, interstitial, dislocation, grain boundary
(surface finish): paint, varnish, wax, lacquer, powder coating
hardwood: oak, beech, ash, mahogany, teak, walnut, balsa
softwood: pine, spruce, fir, larch, cedar
(woodworking joint): butt joint, dovetail joint, mortise and tenon joint, lap joint, miter joint=mitre joint
(part of a building): foundation, wall, roof, floor, window, door, staircase
(part of a bridge): deck, pier, abutment, tower, cable
(construction machine): crane, excavator, bulldozer, loader, road roller
(building service): heating, ventilation, air conditioning, lighting, plumbing
(vehicle safety feature): seat belt=seatbelt, airbag=air bag, crumple zone, anti-lock brakes
vehicle: electric vehicle=EV, hybrid vehicle, fuel cell vehicle, diesel vehicle
jet engine: turbojet, turbofan, turboprop, ramjet
(pollution control device): scrubber, catalytic converter, electrostatic precipitator, particulate filter
(fishing method): trawling, longlining, purse seining, gillnetting, dredging
dairy product: milk, cheese, butter, yogurt=yoghurt, cream
poultry: chicken, turkey, duck, goose
vegetable oil: olive oil, palm oil, sunflower oil, soybean oil, rapeseed oil=canola oil, coconut oil
food additive: preservative, emulsifier, sweetener, coloring=colouring, flavoring=flavouring, antioxidant
pest control: biological control, chemical control, mechanical control, cultural control
(craft trade): blacksmith, carpenter, mason, weaver, potter, baker, tailor, miller, tanner
(garment): shirt, trousers, dress, coat, skirt, hat, shoe, robe
fabric: denim, velvet, satin, felt, canvas, muslin, tweed, calico
(packaging): bottle, can, carton, jar, bag, box, barrel, crate
furniture: table, chair, bed, desk, cabinet, shelf, sofa
(famous bridge): Golden Gate Bridge, Brooklyn Bridge, Tower Bridge, Forth Bridge, Sydney Harbour Bridge, Tacoma Narrows Bridge
skyscraper: Empire State Building, Chrysler Building, Burj Khalifa, Willis Tower=Sears Tower, Petronas Towers, Taipei 101, Shanghai Tower
(famous aircraft): Wright Flyer, Concorde, Boeing 747, Spitfire, Airbus A380, Douglas DC-3
(satellite navigation system): GPS, GLONASS, Galileo, BeiDou
(critical mineral): lithium, cobalt, nickel, graphite, rare earth element, copper, tantalum
(road type): motorway=freeway, street, country lane, turnpike=toll road, ring road=beltway
(farm building): barn, silo, stable, greenhouse, granary, mill
(farm land): pasture, meadow, orchard, vineyard, paddy field=rice paddy, fallow
(workplace): factory, mine, farm, office, workshop, warehouse, shipyard, laboratory
(standards body): ISO, IEEE, ANSI, ASTM, British Standards Institution=BSI, NIST, W3C, IETF
(household water or heat device): boiler, radiator, thermostat, water heater, heat pump, stove
material: steel, wood, glass, concrete, plastic, rubber, ceramic, aluminum, copper, paper, leather, stone, cotton, wool
energy source=source of energy: coal, oil=petroleum=crude oil, natural gas, nuclear power, wood, hydropower=hydroelectric power=hydroelectricity, wind power=wind energy, solar power=solar energy, geothermal energy, hydrogen, tidal power
fuel: gasoline=petrol, diesel, kerosene, heating oil, rocket fuel, charcoal, propane, ethanol
machine: steam engine, internal combustion engine, electric motor, turbine, generator, pump, compressor, loom, printing press, crane, lathe
(part of a machine): piston, cylinder, shaft, gear, valve, bearing, spring, screw, casing=housing, clutch, brake, axle, wheel, belt, blade, nozzle
(electrical part): transistor, diode, resistor, capacitor, inductor, switch, relay, fuse, transformer, battery, antenna, socket, cable
vehicle: car=automobile, truck=lorry, train, ship, boat, airplane=aeroplane, bicycle, bus, tram=streetcar, motorcycle, wagon, helicopter, rocket
(workshop process): casting, forging, welding, rolling, drilling, milling, soldering, grinding, molding=moulding, smelting, annealing, extrusion
(engineering measure): efficiency, power output, service life, energy density, speed, weight, strength, accuracy, capacity, reliability, cost
(unwanted effect): wear, corrosion, overheating, short circuit, fatigue, vibration, leakage, heat loss, noise
(stage of a product's life): design, prototyping, manufacture, assembly, operation, maintenance, disposal
(stage of resource use): exploration, extraction, refining, transport, storage, recycling
(technical installation): power plant, refinery, blast furnace, sewage works=sewage treatment plant, dam, mine, factory, shipyard, mill, warehouse
(farm work): irrigation, plowing=ploughing, sowing=planting, harvesting, weeding, threshing, breeding, crop rotation, pest control
(farm input): fertilizer, seed, pesticide, feed=fodder, water, machinery
crop: wheat, maize=corn, rice, potato, barley, soybean, cotton, sugarcane=sugar cane, coffee, tobacco, tea, cocoa=cacao, bean, millet, cassava, grape, olive
tool: knife, axe, hammer, saw, plow=plough, sickle, chisel, needle, drill, shovel, ladder
container: bottle, jar, barrel, bucket, box, can, tank, bag
textile=fabric=cloth: silk, linen, denim, velvet, felt, canvas
(invention): steam engine, telephone, telegraph, light bulb, automobile, airplane, radio, television, computer, transistor, laser, printing press, compass, gunpowder, wheel
(method of production): assembly line, handicraft, batch production, cottage industry
(mode of travel): air travel, rail travel, road travel, sea travel
(working fluid): steam, compressed air, hydraulic oil, refrigerant, coolant
(household fixture): oven, refrigerator=fridge, faucet=tap, boiler, washing machine, toilet, air conditioner
`;
