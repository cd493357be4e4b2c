import type { SubjectTaxonomy } from '../Taxonomy';

export const PHYSICS: SubjectTaxonomy = `
(branch of physics): mechanics, thermodynamics, electromagnetism, optics, acoustics, nuclear physics, particle physics, astrophysics
(part of mechanics): kinematics, dynamics, statics
(physical theory): classical mechanics=Newtonian mechanics, quantum mechanics=quantum theory, special relativity, general relativity, string theory, statistical mechanics
(kind of quantity): scalar=scalar quantity, vector=vector quantity, tensor
physical quantity: mass, length, time, temperature, volume, density, pressure, energy, force, power, electric charge=charge
(kinematic quantity): displacement, velocity, acceleration, time, position
(scalar of motion): distance, speed, time, mass
velocity: initial velocity, final velocity, average velocity, instantaneous velocity, terminal velocity, escape velocity
(dynamic quantity): force, momentum, impulse, work, power, torque, kinetic energy, mass
(rotational quantity): angular velocity, angular acceleration, angular momentum, moment of inertia=rotational inertia, torque, angular displacement
acceleration: centripetal acceleration, tangential acceleration, angular acceleration
motion: linear motion, circular motion, projectile motion, simple harmonic motion=SHM, rotational motion, Brownian motion
force: gravity=gravitational force=weight, friction=frictional force, tension, normal force, drag=air resistance, buoyant force=buoyancy=upthrust, thrust, lift, spring force, magnetic force, electrostatic force=Coulomb force
force: contact force, non-contact force
force: conservative force, nonconservative force=non-conservative force
force: centripetal force, centrifugal force, Coriolis force
friction: static friction, kinetic friction=sliding friction, rolling friction
fundamental force=fundamental interaction: gravity=gravitation, electromagnetic force=electromagnetism, strong nuclear force=strong force=strong interaction, weak nuclear force=weak force=weak interaction
(law of motion): Newton's first law=law of inertia, Newton's second law, Newton's third law, law of universal gravitation
physical law: Hooke's law, Ohm's law, Coulomb's law, Snell's law, Faraday's law, Lenz's law, Ampère's law=Ampere's law, Gauss's law, Biot-Savart law, Stefan-Boltzmann law, Wien's law, Hubble's law
(physical principle): Archimedes' principle, Pascal's principle=Pascal's law, Bernoulli's principle, Huygens's principle=Huygens' principle, uncertainty principle, equivalence principle, superposition principle
conservation law: conservation of energy, conservation of momentum, conservation of angular momentum, conservation of charge, conservation of mass
collision: elastic collision, inelastic collision
equilibrium: stable equilibrium, unstable equilibrium, neutral equilibrium
energy: kinetic energy, potential energy
energy: kinetic energy, gravitational potential energy, elastic potential energy, thermal energy=heat energy, chemical energy, electrical energy, nuclear energy, radiant energy=light energy, sound energy
simple machine: lever, pulley, inclined plane=ramp, wedge, screw, wheel and axle
(element of a lever): fulcrum=pivot, load, effort
(mechanical loading): tension, compression, shear, torsion, bending
(deformation measure): stress, strain, extension, stiffness
elastic modulus: Young's modulus, shear modulus, bulk modulus
fluid flow: laminar flow, turbulent flow
pressure: atmospheric pressure=air pressure, gauge pressure, absolute pressure, vapor pressure=vapour pressure, partial pressure
SI unit: meter=metre, kilogram, second, ampere=amp, kelvin, mole, candela
SI unit: newton, joule, watt, pascal, hertz, coulomb, volt, ohm, farad, tesla, henry, weber, becquerel, sievert
unit of length: meter=metre, kilometer=kilometre, centimeter=centimetre, millimeter=millimetre, micrometer=micrometre=micron, nanometer=nanometre, mile, inch, yard
unit of energy: joule, calorie, electronvolt=electron volt, kilowatt-hour, erg
(astronomical distance unit): light-year=light year, parsec, astronomical unit=AU
temperature scale: Celsius scale=Celsius=centigrade, Fahrenheit scale=Fahrenheit, Kelvin scale, Rankine scale
measuring instrument: thermometer, barometer, ammeter, voltmeter, galvanometer, manometer, calorimeter, oscilloscope, spectrometer, stopwatch, Geiger counter, seismometer=seismograph
(measurement quality): accuracy, precision, resolution, uncertainty
measurement error: random error, systematic error
physical constant: speed of light, Planck's constant=Planck constant, gravitational constant, Boltzmann constant=Boltzmann's constant, Avogadro's number=Avogadro constant, gas constant, elementary charge
heat transfer: conduction, convection, radiation, evaporation
(thermal quantity): temperature, heat, internal energy, entropy, specific heat=specific heat capacity, latent heat, thermal conductivity
thermodynamic process: isothermal process, adiabatic process, isobaric process, isochoric process
thermodynamic system: open system, closed system, isolated system
(law of thermodynamics): zeroth law of thermodynamics, first law of thermodynamics, second law of thermodynamics, third law of thermodynamics
thermodynamic cycle: Carnot cycle, Otto cycle, Diesel cycle, Rankine cycle, Brayton cycle, Stirling cycle
wave: transverse wave, longitudinal wave
wave: sound wave, electromagnetic wave, water wave, seismic wave, gravitational wave
wave: standing wave=stationary wave, traveling wave=travelling wave=progressive wave
(wave property): wavelength, frequency, amplitude, period, wave speed, phase, intensity
(part of a wave): crest, trough, node, antinode, compression, rarefaction
(wave phenomenon): reflection, refraction, diffraction, interference, polarization=polarisation, dispersion, absorption, scattering, resonance
interference: constructive interference, destructive interference
damping: underdamping, critical damping, overdamping
(quality of a sound): pitch, loudness, timbre, duration
(sound by frequency): ultrasound, infrasound
electromagnetic radiation=electromagnetic wave: radio wave, microwave, infrared=infrared radiation=infrared light, visible light, ultraviolet=ultraviolet radiation=ultraviolet light=UV, X-ray, gamma ray=gamma radiation
spectrum: continuous spectrum, emission spectrum, absorption spectrum
(hydrogen spectral series): Lyman series, Balmer series, Paschen series, Brackett series
(optical component): lens, mirror, prism, diffraction grating, filter, optical fiber=optical fibre
lens: converging lens=convex lens, diverging lens=concave lens
mirror: plane mirror=flat mirror, concave mirror, convex mirror
image: real image, virtual image
(optical angle): angle of incidence, angle of reflection, angle of refraction, critical angle, Brewster's angle
(lens quantity): focal length, object distance, image distance, magnification, refractive index=index of refraction, radius of curvature
optical instrument: microscope, telescope, camera, periscope, binoculars, magnifying glass
(electrical quantity): current=electric current, voltage=potential difference, resistance, charge=electric charge, power, capacitance, inductance
(opposition to current): resistance, reactance, resistivity
current=electric current: direct current=DC, alternating current=AC
circuit: series circuit, parallel circuit
circuit component: resistor, capacitor, inductor, diode, transistor, switch, battery, fuse, lamp=bulb=light bulb, relay
resistor: thermistor, light-dependent resistor=LDR, variable resistor=rheostat, fixed resistor
(mains wire): live wire, neutral wire, earth wire=ground wire
(material by conductivity): conductor, insulator, semiconductor, superconductor
field: electric field, magnetic field, gravitational field
(field quantity): electric flux, magnetic flux, electric potential, field strength, permittivity, permeability
magnetism: ferromagnetism, paramagnetism, diamagnetism, antiferromagnetism
magnet: permanent magnet, electromagnet
(electromagnetic device): motor=electric motor, generator, transformer, solenoid, loudspeaker, microphone
(physical effect): Doppler effect, photoelectric effect, Compton effect=Compton scattering, Hall effect, Zeeman effect, Meissner effect
(relativistic effect): time dilation, length contraction, gravitational lensing, gravitational redshift, mass-energy equivalence
(quantum phenomenon): superposition, entanglement, tunneling=tunnelling, wave-particle duality, decoherence
(famous experiment): double-slit experiment, Michelson-Morley experiment, oil drop experiment, gold foil experiment, Stern-Gerlach experiment, Cavendish experiment
ionizing radiation=ionising radiation: alpha particle=alpha radiation, beta particle=beta radiation, gamma ray=gamma radiation, X-ray, neutron radiation
radioactive decay: alpha decay, beta decay, gamma decay, electron capture, spontaneous fission
(nuclear process): nuclear fission=fission, nuclear fusion=fusion, radioactive decay, neutron capture, annihilation
(part of a nuclear reactor): fuel rod, control rod, moderator, coolant, containment structure
particle: quark, lepton, boson, baryon
lepton: electron, muon, tau, neutrino
quark: up quark, down quark, strange quark, charm quark, top quark, bottom quark
boson: photon, gluon, W boson, Z boson, Higgs boson, graviton
hadron: baryon, meson
particle accelerator: cyclotron, synchrotron, linear accelerator=linac
celestial body=astronomical object: star, planet, moon=natural satellite, asteroid, comet, meteoroid, dwarf planet, galaxy, nebula, black hole
planet: Mercury, Venus, Earth, Mars, Jupiter, Saturn, Uranus, Neptune
planet: terrestrial planet=rocky planet, gas giant, ice giant
dwarf planet: Pluto, Ceres, Eris, Haumea, Makemake
moon=natural satellite: Io, Europa, Ganymede, Callisto, Titan, Enceladus, Triton, Phobos, Deimos, Charon
(region of the Solar System): asteroid belt, Kuiper belt, Oort cloud, scattered disc=scattered disk
(stage of a star): protostar, main-sequence star=main sequence star, red giant, supergiant, white dwarf, neutron star, black hole, supernova, planetary nebula, brown dwarf
star: Sun, Sirius, Betelgeuse, Polaris=North Star, Vega, Rigel, Proxima Centauri, Arcturus
(stellar property): luminosity, mass, radius, surface temperature, apparent magnitude, metallicity, spectral type=spectral class
(layer of the Sun): core, radiative zone, convective zone=convection zone, photosphere, chromosphere, corona
(solar activity): sunspot, solar flare, prominence, coronal mass ejection, solar wind
galaxy: spiral galaxy, elliptical galaxy, irregular galaxy, lenticular galaxy
galaxy: Milky Way, Andromeda Galaxy, Large Magellanic Cloud, Small Magellanic Cloud, Triangulum Galaxy
star cluster: open cluster, globular cluster
constellation: Orion, Ursa Major, Cassiopeia, Taurus, Sagittarius, Scorpius, Cygnus
(content of the universe): dark matter, dark energy, ordinary matter=baryonic matter, antimatter
(spectral shift): redshift, blueshift
(model of the cosmos): geocentric model=geocentrism=Ptolemaic system, heliocentric model=heliocentrism=Copernican system, Big Bang theory=Big Bang, steady state theory
lunar phase: new moon, first quarter, full moon, third quarter=last quarter, waxing crescent, waning gibbous
eclipse: solar eclipse, lunar eclipse
(orbital point): perihelion, aphelion, perigee, apogee
(planetary motion): rotation, revolution, precession
(point of the year): summer solstice, winter solstice, vernal equinox=spring equinox, autumnal equinox
(sky reference): zenith, horizon, ecliptic, celestial equator, celestial pole, meridian
telescope: refracting telescope=refractor, reflecting telescope=reflector, radio telescope
spacecraft: Voyager 1, Voyager 2, Cassini, New Horizons, Sputnik 1, Apollo 11, Hubble Space Telescope, James Webb Space Telescope, International Space Station=ISS, Space Shuttle
(crewed space programme): Project Mercury, Project Gemini, Apollo program=Apollo programme, Skylab, Vostok, Soyuz, Artemis program
(metric prefix): kilo, mega, giga, tera, centi, milli, micro, nano, pico
unit of mass: gram, kilogram, milligram, tonne=metric ton, pound, ounce
unit of time: second, minute, hour, day, year
unit of volume: liter=litre, milliliter=millilitre, cubic meter=cubic metre, gallon, pint
(radiation unit): becquerel, curie, gray, sievert, rad, rem, roentgen
(motion graph): distance-time graph, velocity-time graph, acceleration-time graph, displacement-time graph
(vehicle distance): thinking distance, braking distance, stopping distance
(vector component): horizontal component, vertical component
(projectile quantity): range, maximum height, time of flight, launch angle, initial speed
reference frame=frame of reference: inertial frame, non-inertial frame=noninertial frame
force: internal force, external force
potential energy: gravitational potential energy, elastic potential energy, electric potential energy, chemical potential energy
deformation: elastic deformation, plastic deformation
(point on a stress-strain curve): limit of proportionality, elastic limit, yield point, breaking point
oscillator: simple pendulum, physical pendulum, torsion pendulum, mass-spring system, tuning fork
(dimensionless flow number): Reynolds number, Mach number, Froude number, Prandtl number
latent heat: latent heat of fusion, latent heat of vaporization=latent heat of vaporisation
(thermal reservoir): hot reservoir, cold reservoir
(statistical distribution in physics): Maxwell-Boltzmann distribution, Fermi-Dirac distribution, Bose-Einstein distribution
(harmonic): fundamental frequency=first harmonic, second harmonic, third harmonic
ray: incident ray, reflected ray, refracted ray
reflection: specular reflection, diffuse reflection, total internal reflection
(optical defect): chromatic aberration, spherical aberration, astigmatism, coma
(light emission): incandescence, fluorescence, phosphorescence, bioluminescence
(laser transition): absorption, spontaneous emission, stimulated emission
charge=electric charge: positive charge, negative charge
(method of charging): friction, conduction, induction
(magnetic pole): north pole, south pole
(transformer winding): primary coil, secondary coil
(Kirchhoff rule): junction rule, loop rule
circuit: RC circuit, RL circuit, LC circuit, RLC circuit
(energy band): valence band, conduction band, band gap
(fundamental equation): Schrödinger equation, Maxwell's equations, Dirac equation, Einstein field equations, Navier-Stokes equations
(interpretation of quantum mechanics): Copenhagen interpretation, many-worlds interpretation, pilot wave theory
(conserved particle property): charge, baryon number, lepton number, strangeness, spin
antiparticle: positron, antiproton, antineutrino, antineutron
meson: pion, kaon
particle detector: Geiger counter, cloud chamber, bubble chamber, scintillation counter
(stellar fusion process): proton-proton chain, CNO cycle, triple-alpha process
(stellar remnant): white dwarf, neutron star, black hole
black hole: stellar black hole=stellar-mass black hole, supermassive black hole, primordial black hole
(part of a black hole system): event horizon, singularity, accretion disk=accretion disc, jet
nebula: emission nebula, reflection nebula, dark nebula, planetary nebula
binary star: visual binary, spectroscopic binary, eclipsing binary
(part of a galaxy): disk=disc, bulge, halo, spiral arm
(small body by location): meteoroid, meteor, meteorite
(part of a comet): nucleus, coma, dust tail, ion tail
(part of a shadow): umbra, penumbra
(astronomical brightness): apparent magnitude, absolute magnitude
(Kepler's law): Kepler's first law, Kepler's second law, Kepler's third law
(cosmic epoch): inflation, nucleosynthesis, recombination, reionization=reionisation
(exoplanet detection method): transit method, radial velocity method, direct imaging, microlensing, astrometry
(Mars mission): Viking, Pathfinder, Spirit, Opportunity, Curiosity, Perseverance
space agency: NASA, European Space Agency=ESA, Roscosmos, JAXA, ISRO
(region of the infrared or ultraviolet): near infrared, mid-infrared, far infrared, UVA, UVB, UVC
(noise or sound effect): echo, reverberation, beat, sonic boom, resonance
(research laboratory): CERN, Fermilab, SLAC, Los Alamos, Bell Labs, Cavendish Laboratory, Brookhaven
space telescope: Hubble Space Telescope, James Webb Space Telescope, Kepler space telescope, Spitzer Space Telescope, Chandra X-ray Observatory, Gaia
(surface feature of a moon or planet): crater, mare, highland, rille, canyon, volcano, polar cap
asteroid: Vesta, Pallas, Eros, Bennu, Itokawa, Ryugu
comet: Halley's Comet, Comet Hale-Bopp, Comet Shoemaker-Levy 9, Comet Encke
(variable or explosive star): Cepheid variable=Cepheid, RR Lyrae star, nova, supernova, pulsar
(large-scale cosmic structure): galaxy cluster, supercluster, filament, void
(zodiac constellation): Aries, Taurus, Gemini, Leo, Virgo, Libra, Scorpius, Sagittarius, Capricornus, Aquarius, Pisces
(orbital element): semi-major axis=semimajor axis, eccentricity, inclination, orbital period
(source of background radiation): radon, cosmic ray, rocks, medical X-ray, nuclear fallout, food
physical quantity: mass, force, energy, velocity, acceleration, pressure, temperature, volume, density, power, momentum, time, length, area, electric charge=charge, voltage=potential difference, current=electric current, resistance=electrical resistance, frequency, torque, entropy
(linear dimension): height, width, depth, thickness, radius, wavelength, diameter
(constant of a material): Young's modulus, specific heat=specific heat capacity, density, thermal conductivity, resistivity, refractive index=index of refraction, permeability, permittivity, compressibility, coefficient of expansion, viscosity, coefficient of friction
force: gravity=gravitational force, friction=frictional force, tension, normal force, buoyant force=buoyancy=upthrust, drag=air resistance, thrust, lift, spring force, magnetic force, electric force=electrostatic force=Coulomb force
(interaction of charges or poles): attraction, repulsion
(physical phenomenon): friction, gravitation, magnetism, reflection, refraction, diffraction, interference, induction, resonance, damping, thermal expansion, radioactivity, inertia, absorption, scattering, turbulence, convection, polarization=polarisation
(repeated motion): oscillation=vibration, rotation, orbital motion, precession
(object in an experiment): spring, pendulum, magnet, wire, coil, capacitor, ball, piston, lens, mirror, battery, light bulb, lever, tube, rope, electrode, pulley, cart, ramp, prism, rod
(medium): air, water, glass, vacuum, steel, ice, oil, diamond
charged particle: electron, proton, ion, positron, alpha particle, muon
electron: free electron, bound electron
light source: Sun, light bulb, candle, laser, light-emitting diode=LED, fluorescent lamp, flashlight
(kind of radiation): visible light, infrared=infrared radiation, ultraviolet=ultraviolet radiation=UV, X-ray, gamma ray=gamma radiation, microwave, radio wave, alpha radiation, beta radiation, cosmic ray
(light by composition): white light, monochromatic light
(form of energy): kinetic energy, gravitational potential energy, elastic potential energy, thermal energy, electrical energy, chemical energy, radiant energy=light energy, nuclear energy, sound energy
mechanical energy: kinetic energy, potential energy
power: electric power=electrical power, mechanical power
unit=unit of measurement: meter=metre, kilogram=kg, second, liter, kelvin, watt, volt, joule, newton, pascal, hertz=Hz, ampere=amp, ohm, coulomb, tesla
unit of length: centimeter=centimetre=cm, kilometer=kilometre=km, mile=mi, nautical mile=nmi, nanometer=nm, inch, millimeter=millimetre=mm
celestial body=astronomical object=celestial object: star, planet, moon, comet, asteroid, meteoroid, dwarf planet, black hole, nebula
(level of the cosmos): universe=cosmos, galaxy, planetary system, galaxy cluster, star cluster
planetary system: solar system=Solar System
(evidence for the Big Bang): cosmic microwave background=cosmic background radiation=CMB=cosmic microwave background radiation, redshift, helium abundance
(quantity of a star or planet): mass, radius, luminosity, surface temperature, orbital period, distance, age, albedo, rotation period, density
crater: impact crater, volcanic crater
impact crater: lunar crater
(time of day): sunrise=dawn, noon=midday, sunset=dusk, midnight
(way of observing the sky): naked eye=unaided eye, binoculars, telescope, spectrometer, space probe
physical theory: theory of relativity=Theory of Relativity=relativity, quantum mechanics=quantum theory, classical mechanics=Newtonian mechanics, electromagnetism, thermodynamics, string theory, kinetic theory
(idealization in physics): point mass, ideal gas, rigid body, blackbody=black body, point charge, field line
(change of a body): heating, cooling, deformation, acceleration, magnetization, ionization
`;
