import type { SubjectTaxonomy } from '../Taxonomy';

export const EARTH_SCIENCE: SubjectTaxonomy = `
earth science: geology, meteorology, oceanography, hydrology, climatology, seismology, paleontology=palaeontology, glaciology
(sphere of the Earth): atmosphere, hydrosphere, lithosphere, biosphere, cryosphere
(layer of the Earth): crust, mantle, outer core, inner core
(mechanical layer of the Earth): lithosphere, asthenosphere, lower mantle, outer core, inner core
crust: oceanic crust, continental crust
tectonic plate: Pacific Plate, North American Plate, South American Plate, Eurasian Plate, African Plate, Antarctic Plate, Nazca Plate, Indian Plate, Australian Plate, Juan de Fuca Plate, Arabian Plate, Caribbean Plate, Cocos Plate
plate boundary=plate margin: divergent boundary=constructive margin=constructive plate margin, convergent boundary=destructive margin=destructive plate margin, transform boundary=conservative margin=conservative plate margin
(tectonic process): subduction, seafloor spreading=sea-floor spreading, rifting, continental collision, uplift, subsidence, folding, faulting
(driver of plate motion): slab pull, ridge push, mantle convection
(tectonic feature): mid-ocean ridge, ocean trench=trench, rift valley, island arc, hotspot=hot spot, fold mountain, transform fault
(ancient landmass): Pangaea=Pangea, Gondwana=Gondwanaland, Laurasia, Rodinia, Laurentia, Baltica
fault: normal fault, reverse fault, strike-slip fault
fold: anticline, syncline, monocline
(fault structure): hanging wall, footwall, horst, graben, fault scarp
unconformity: angular unconformity, disconformity, nonconformity, paraconformity
seismic wave: P wave=P-wave=primary wave, S wave=S-wave=secondary wave, Love wave, Rayleigh wave
(earthquake location): epicenter=epicentre, focus=hypocenter=hypocentre, fault plane
(shock in a sequence): foreshock, mainshock, aftershock
(hazard scale): Richter scale, moment magnitude scale, Mercalli scale, Saffir-Simpson scale, Fujita scale, Beaufort scale, Volcanic Explosivity Index
natural hazard=natural disaster: earthquake, volcanic eruption, tsunami, flood=flooding, drought, tropical cyclone=hurricane=typhoon, tornado, landslide, wildfire=forest fire=bushfire, avalanche, heat wave=heatwave, blizzard
(hazard management measure): monitoring, prediction, protection, planning, evacuation
volcano: shield volcano, stratovolcano=composite volcano, cinder cone, lava dome, supervolcano
volcano: active volcano, dormant volcano, extinct volcano
(part of a volcano): magma chamber, vent, crater, cone, conduit
(volcanic product): lava, volcanic ash=ash, pyroclastic flow, lahar, volcanic gas, volcanic bomb
(geothermal feature): geyser, hot spring, fumarole, mud pot
volcano: Vesuvius=Mount Vesuvius, Etna=Mount Etna, Krakatoa=Krakatau, Mount St. Helens=Mount St Helens, Pinatubo=Mount Pinatubo, Kilauea=Kīlauea, Mauna Loa, Mount Fuji, Tambora=Mount Tambora, Eyjafjallajökull, Stromboli
igneous intrusion: batholith, dike=dyke, sill, laccolith, stock
rock: igneous rock, sedimentary rock, metamorphic rock
igneous rock: intrusive rock=plutonic rock, extrusive rock=volcanic rock
igneous rock: granite, basalt, gabbro, rhyolite, andesite, diorite, obsidian, pumice, peridotite, tuff
sedimentary rock: sandstone, limestone, shale, conglomerate, breccia, siltstone, chert, coal, rock salt
metamorphic rock: marble, slate, schist, gneiss, quartzite, phyllite, hornfels
rock: granite, basalt, limestone, sandstone, shale, marble, slate, gneiss
metamorphism: contact metamorphism, regional metamorphism, burial metamorphism, shock metamorphism
mineral: quartz, feldspar, mica, olivine, pyroxene, amphibole, calcite, dolomite, gypsum, halite, pyrite, hematite=haematite, magnetite, talc, garnet, fluorite
(mineral class): silicate, carbonate, oxide, sulfide=sulphide, sulfate=sulphate, halide, phosphate, native element
(mineral property): hardness, luster=lustre, streak, cleavage, color=colour, specific gravity, crystal habit
gemstone: diamond, ruby, sapphire, emerald, opal, topaz, jade, amethyst
ore: bauxite, hematite=haematite, galena, chalcopyrite, sphalerite, cinnabar, cassiterite
sediment: clay, silt, sand, gravel, cobble, boulder
(process of the rock cycle): weathering, erosion, transportation, deposition, compaction, cementation, metamorphism, melting, crystallization=crystallisation
weathering: mechanical weathering=physical weathering, chemical weathering, biological weathering
mechanical weathering: freeze-thaw=frost wedging=freeze-thaw weathering, exfoliation, salt weathering, thermal expansion
chemical weathering: hydrolysis, oxidation, carbonation, dissolution, hydration
erosion: hydraulic action, abrasion=corrasion, attrition, solution, plucking, deflation
(mode of sediment transport): traction, saltation, suspension, solution
(agent of erosion): water, wind, ice, gravity
mass wasting=mass movement: rockfall, landslide, mudflow, soil creep=creep, solifluction, debris flow
(sedimentary structure): cross-bedding, graded bedding, ripple mark, mud crack
(component of soil): humus, sand, silt, clay
(soil layer): topsoil, subsoil, bedrock, leaf litter
soil horizon: O horizon, A horizon, E horizon, B horizon, C horizon
soil: podzol=podsol, chernozem, laterite, brown earth, peat, gley
(ground property): porosity, permeability, texture, moisture content
land degradation: soil erosion, salinization=salinisation, desertification, waterlogging, soil compaction
(unit of geologic time): eon=aeon, era, period, epoch
(geologic eon): Hadean, Archean=Archaean, Proterozoic, Phanerozoic
(geologic era): Precambrian, Paleozoic=Palaeozoic, Mesozoic, Cenozoic
(geologic period): Cambrian, Ordovician, Silurian, Devonian, Carboniferous, Permian, Triassic, Jurassic, Cretaceous, Paleogene=Palaeogene, Neogene, Quaternary
(geologic epoch): Paleocene=Palaeocene, Eocene, Oligocene, Miocene, Pliocene, Pleistocene, Holocene
(dating approach): relative dating, absolute dating
absolute dating: radiocarbon dating=carbon dating, potassium-argon dating, uranium-lead dating, dendrochronology, luminescence dating
(stratigraphic principle): superposition, original horizontality, lateral continuity, cross-cutting relationships, faunal succession
(geological doctrine): uniformitarianism, catastrophism, continental drift, Neptunism
fossil: body fossil, trace fossil, index fossil, microfossil
(climate proxy): ice core, tree ring, pollen, sediment core, coral
(process of the water cycle): evaporation, condensation, precipitation, transpiration, infiltration, runoff=surface runoff=run-off, interception, throughflow, groundwater flow
(water store): ocean, glacier, groundwater, lake, river, soil moisture, atmosphere
(groundwater feature): aquifer, aquitard, water table, spring, well, recharge zone
(water by salinity): fresh water=freshwater, seawater=sea water=salt water=saltwater, brackish water, brine
(part of a river system): source, mouth, tributary, confluence, distributary, drainage divide
(river course): upper course, middle course, lower course
(river measure): discharge, velocity, gradient, depth, width, sediment load
(hydrograph feature): lag time, peak discharge, rising limb, falling limb, base flow=baseflow
river landform: meander, oxbow lake=ox-bow lake, floodplain=flood plain, levee=levée, delta, waterfall, gorge, alluvial fan, V-shaped valley, interlocking spur, estuary
coastal landform: beach, cliff, headland, bay, spit, tombolo, stack=sea stack, arch=sea arch, wave-cut platform, barrier island, lagoon, sand dune, cave
(coastal water movement): swash, backwash, longshore drift, rip current
(coastal defence): sea wall=seawall, groyne=groin, gabion, rock armour=riprap, breakwater, beach nourishment, managed retreat, revetment
(flood management approach): hard engineering, soft engineering
glacial landform: cirque=corrie=cwm, arête, pyramidal peak, U-shaped valley=glacial trough, hanging valley, fjord=fiord, moraine, drumlin, esker, kettle, kame, erratic, outwash plain
moraine: lateral moraine, medial moraine, terminal moraine, ground moraine, recessional moraine
(body of ice): ice sheet, ice cap, ice shelf, iceberg, sea ice, valley glacier=alpine glacier, permafrost
(glacier budget process): accumulation, ablation
(phase of an ice age): glacial period, interglacial=interglacial period
karst feature: sinkhole=doline, cave, stalactite, stalagmite, limestone pavement
desert landform: dune, mesa, butte, playa, wadi, yardang, oasis, desert pavement
(ocean floor feature): continental shelf, continental slope, continental rise, abyssal plain, seamount, trench, mid-ocean ridge, submarine canyon
coral reef: fringing reef, barrier reef, atoll
tide: spring tide, neap tide, high tide, low tide
ocean current: Gulf Stream, Kuroshio Current=Kuroshio, Humboldt Current=Peru Current, California Current, Labrador Current, Benguela Current, Antarctic Circumpolar Current, Canary Current
(ocean motion): wave, tide, current, upwelling, downwelling
(ocean gradient): thermocline, halocline, pycnocline
(seawater property): salinity, temperature, density, pressure, pH
(layer of the atmosphere): troposphere, stratosphere, mesosphere, thermosphere, exosphere
(atmospheric boundary): tropopause, stratopause, mesopause
(atmospheric gas): nitrogen, oxygen, argon, carbon dioxide, water vapor=water vapour, ozone
greenhouse gas: carbon dioxide=CO2, methane, nitrous oxide, water vapor=water vapour, ozone, chlorofluorocarbon=CFC, hydrofluorocarbon=HFC
(weather element): temperature, precipitation, humidity, air pressure=atmospheric pressure, wind speed, cloud cover, visibility, sunshine
(moisture measure): relative humidity, absolute humidity, specific humidity, dew point, mixing ratio
precipitation: rain=rainfall, snow=snowfall, sleet, hail
rain=rainfall: convectional rainfall, relief rainfall=orographic rainfall, frontal rainfall
(surface condensation): dew, frost, fog
cloud: cumulus, stratus, cirrus, cumulonimbus, nimbostratus, altocumulus, altostratus, stratocumulus, cirrostratus, cirrocumulus
weather front: cold front, warm front, occluded front, stationary front
(pressure system): cyclone=depression=low-pressure system, anticyclone=high-pressure system
storm: thunderstorm, tornado, tropical cyclone=hurricane=typhoon, blizzard, dust storm=sandstorm, ice storm
(part of a hurricane): eye, eyewall=eye wall, rainband
wind: trade winds, westerlies, polar easterlies, jet stream, monsoon, sea breeze, land breeze, katabatic wind
(circulation cell): Hadley cell, Ferrel cell, polar cell, Walker circulation
(climate oscillation): El Niño=El Nino, La Niña=La Nina, North Atlantic Oscillation, Pacific Decadal Oscillation, Indian Ocean Dipole
weather instrument: thermometer, barometer, anemometer, hygrometer, rain gauge, wind vane=weather vane, radiosonde
(map isoline): isobar, isotherm, contour line, isohyet
climate: tropical climate, arid climate=desert climate, Mediterranean climate, continental climate, oceanic climate=maritime climate, polar climate, humid subtropical climate, subarctic climate, alpine climate
(climate control): latitude, altitude=elevation, ocean current, prevailing wind, continentality, aspect
season: spring, summer, autumn, winter
(tropical season): wet season=rainy season, dry season
(orbital cycle): eccentricity, obliquity=axial tilt, precession
(environmental problem): climate change=global warming, deforestation, desertification, acid rain, ozone depletion, ocean acidification, eutrophication, biodiversity loss, overfishing, soil erosion
(effect of warming): sea level rise=sea-level rise, glacial retreat, coral bleaching, drought, heat wave=heatwave, permafrost thaw
(response to climate change): mitigation, adaptation, geoengineering
(carbon store role): carbon sink, carbon source
pollution: air pollution, water pollution, soil pollution=soil contamination, noise pollution, light pollution, thermal pollution, plastic pollution
air pollutant: sulfur dioxide=sulphur dioxide, nitrogen oxide=NOx, carbon monoxide, particulate matter=particulates, ozone, volatile organic compound=VOC, lead
water pollutant: sewage, pesticide, fertilizer=fertiliser, heavy metal, oil, microplastic
waste management: recycling, landfill, incineration, composting, reuse
natural resource: renewable resource, nonrenewable resource=non-renewable resource
(cause of deforestation): logging, cattle ranching, mining, road building, farming, urbanization=urbanisation
(environmental agreement): Kyoto Protocol, Paris Agreement, Montreal Protocol, Convention on Biological Diversity, CITES, Ramsar Convention, Antarctic Treaty, Basel Convention
(US environmental law): Clean Air Act, Clean Water Act, Endangered Species Act, National Environmental Policy Act, Safe Drinking Water Act
(boundary inside the Earth): Moho=Mohorovičić discontinuity, core-mantle boundary, Lehmann discontinuity
continental margin: active margin, passive margin
(crustal element): oxygen, silicon, aluminum=aluminium, iron, calcium, sodium, potassium, magnesium
magma: basaltic magma=mafic magma, andesitic magma=intermediate magma, rhyolitic magma=felsic magma
(cause of rock melting): decompression melting, flux melting, heat-induced melting
eruption: Hawaiian eruption, Strombolian eruption, Vulcanian eruption, Plinian eruption, phreatic eruption
(lava form): pahoehoe, aa, pillow lava, block lava
(igneous texture): aphanitic texture, phaneritic texture, porphyritic texture, glassy texture, vesicular texture
sedimentary rock: clastic rock, chemical sedimentary rock, organic sedimentary rock
(sediment property): grain size, sorting, rounding, composition
feldspar: plagioclase, orthoclase, microcline
mica: biotite, muscovite
clay mineral: kaolinite, illite, smectite, chlorite
(metamorphic index mineral): chlorite, biotite, garnet, staurolite, kyanite, sillimanite, andalusite
(mode of fossilisation): permineralization=permineralisation, replacement, carbonization=carbonisation, recrystallization=recrystallisation
(orientation of a bed): strike, dip, plunge
(earthquake effect): ground shaking, liquefaction, landslide, tsunami, fire, ground rupture
(hazard consequence): primary effect, secondary effect
(hazard response): immediate response, long-term response
(component of disaster risk): hazard, exposure, vulnerability, resilience
hurricane: Hurricane Katrina, Hurricane Sandy, Hurricane Andrew, Hurricane Harvey, Hurricane Maria, Typhoon Haiyan
flood: flash flood, river flood, coastal flood
drainage pattern: dendritic drainage, trellis drainage, radial drainage, rectangular drainage
(stream load): bed load=bedload, suspended load, dissolved load
stream: meandering stream, braided stream, straight stream
(feature of a meander): point bar=slip-off slope, cut bank=river cliff, riffle, pool
aquifer: confined aquifer, unconfined aquifer, perched aquifer
dune: barchan, transverse dune, longitudinal dune, parabolic dune, star dune
wave: constructive wave, destructive wave
(sediment deposit): till, loess, alluvium, colluvium, outwash, talus=scree
soil erosion: sheet erosion, rill erosion, gully erosion, wind erosion, splash erosion
(soil-forming factor): parent material, climate, topography, organisms, time
soil order: Alfisol, Aridisol, Entisol, Mollisol, Oxisol, Spodosol, Ultisol, Vertisol, Histosol
(lake layer): epilimnion, metalimnion, hypolimnion
lake: oligotrophic lake, mesotrophic lake, eutrophic lake
(ocean depth zone): epipelagic zone, mesopelagic zone, bathypelagic zone, abyssopelagic zone, hadal zone
air mass: maritime tropical air, maritime polar air, continental tropical air, continental polar air, Arctic air
(force on moving air): pressure gradient force, Coriolis effect=Coriolis force, friction, gravity
(stage of a tropical system): tropical disturbance, tropical depression, tropical storm, hurricane
fog: radiation fog, advection fog, upslope fog, steam fog
(radiation in the energy budget): shortwave radiation, longwave radiation
(past climate episode): Little Ice Age, Medieval Warm Period, Younger Dryas, Last Glacial Maximum, Paleocene-Eocene Thermal Maximum, Snowball Earth
(event in the history of life): Cambrian explosion, Great Oxidation Event, Permian extinction, Cretaceous-Paleogene extinction, Late Devonian extinction
(pollution source): point source, nonpoint source=non-point source
pollutant: primary pollutant, secondary pollutant
(toxic chemical): DDT, PCB=polychlorinated biphenyl, dioxin, mercury, lead, asbestos, arsenic
waste: municipal solid waste, hazardous waste, electronic waste=e-waste, radioactive waste=nuclear waste, agricultural waste
(water quality indicator): dissolved oxygen, turbidity, pH, biochemical oxygen demand=BOD, nitrate concentration, salinity
(environmental footprint): carbon footprint, water footprint, land footprint
(forestry practice): clear-cutting=clearcutting, selective logging=selective cutting, coppicing, afforestation, controlled burning
(geological process): erosion, weathering, deposition=sedimentation, volcanism=volcanic activity, subduction, orogeny=mountain building, metamorphism, glaciation, uplift, subsidence, folding, faulting, rifting, seafloor spreading, lithification, accretion, leaching
natural hazard=natural disaster: earthquake, volcanic eruption=eruption, tsunami, flood, drought, hurricane, tornado, landslide, avalanche, wildfire, heat wave=heatwave, blizzard
(measure of weather and sea): temperature, precipitation, air pressure=atmospheric pressure, humidity, wind speed, solar radiation=insolation, cloud cover, evaporation, salinity, sea level, tidal range, wave height, visibility
(zone of the Earth): atmosphere, ocean floor=sea floor=seafloor=seabed, sea surface, land surface, mantle, core
(weather phenomenon): rain, snow, hail, fog, wind, lightning, thunder, cloud, frost, dew, rainbow, haze
wind: breeze, gale, gust
(movement of the sea): tide, ocean current, wave, upwelling, storm surge
(surface material): sand, clay, gravel, silt, dust, loess, volcanic ash, lava, humus, peat, ice, boulder
(large feature of the crust): subduction zone, mid-ocean ridge, rift=rift valley, sedimentary basin, mountain belt, continental shelf, hotspot=hot spot, craton, island arc, transform fault, abyssal plain
(geological structure): fault, fold, joint, unconformity, intrusion, bedding plane
(influence on climate): solar activity, volcanism, greenhouse effect, ocean current, albedo, latitude, altitude, aerosol, deforestation, orbital variation
(gas in the air): nitrogen, oxygen, argon, carbon dioxide, water vapor=water vapour, ozone, methane, helium, neon, nitrous oxide
(layer in the upper air): ozone layer, ionosphere, magnetosphere
(airborne particle): dust=dust particle, soot, pollen, sea salt, ash
(source of emissions): transport=transportation, industry, agriculture, power plant=power station, landfill, deforestation, heating
(surface feature): volcano, moraine, dune, delta, cliff, canyon, crater, sinkhole, terrace, alluvial fan, spit, meander, floodplain, lava flow, beach
(part of a drainage system): drainage basin=watershed=river basin=catchment, headwaters=headwater, tributary, mouth, confluence, channel
(earth material): granite, basalt, limestone, sandstone, shale, marble, slate, gneiss, schist, coal, chalk, obsidian, quartzite, conglomerate
natural resource: water, timber, oil=petroleum, coal, natural gas, soil, fish, ore
(human activity affecting the land): mining, logging, farming, grazing, fracking=hydraulic fracturing, urbanization, damming, road construction, irrigation
(earth scientist): geologist, meteorologist, oceanographer, seismologist, paleontologist, climatologist, geographer
geologic era: Paleozoic=Paleozoic era=Palaeozoic, Mesozoic=Mesozoic era, Cenozoic=Cenozoic era
geologic period: Triassic=Triassic Period, Jurassic=Jurassic Period, Cretaceous=Cretaceous Period, Permian=Permian Period, Cambrian=Cambrian Period, Devonian=Devonian Period
(limit on a mountain): tree line=treeline=timberline, snow line=snowline
(characteristic of a place): climate, vegetation, terrain=relief=topography, soil, geology, drainage, wildlife
(geological theory): plate tectonics, uniformitarianism, catastrophism, Neptunism
`;
