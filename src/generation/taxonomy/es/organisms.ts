import type { SubjectTaxonomy } from '../Taxonomy';

export const ORGANISMS: SubjectTaxonomy = `
categoría taxonómica: dominio, reino, filo=phylum, clase, orden, familia, género, especie
ser vivo: animal, planta=vegetal, hongo, protista=protoctista, bacteria, arquea
(reino biológico): Animalia=reino animal, Plantae=reino vegetal, Fungi, Protista=Protoctista, Monera=mónera
animal: vertebrado, invertebrado
vertebrado: pez, anfibio, reptil, ave, mamífero
invertebrado: porífero=esponja, cnidario=celentéreo, platelminto, nematodo=nemátodo, anélido, molusco, artrópodo, equinodermo
artrópodo: insecto, arácnido, crustáceo, miriápodo
molusco: gasterópodo, bivalvo, cefalópodo
(animal marino invertebrado): pulpo, calamar, mejillón, almeja, ostra, medusa, coral, estrella de mar, erizo de mar, cangrejo, langosta, camarón
insecto: abeja, hormiga, mariposa, mosca, mosquito, escarabajo, saltamontes, avispa, libélula, cucaracha, termita, pulga
(orden de insectos): coleóptero, lepidóptero, díptero, himenóptero, ortóptero, hemíptero
arácnido: araña, escorpión=alacrán, ácaro
pez: tiburón, raya, salmón, trucha, atún, sardina, merluza, bacalao, anchoa, carpa, anguila
anfibio: rana, sapo, salamandra, tritón, cecilia
reptil: serpiente=ofidio, tortuga=quelonio, lagarto, cocodrilo, caimán, dinosaurio
ave: águila, cóndor, halcón, buitre, búho, paloma, gallina, pato, pingüino, avestruz, loro, colibrí, pinzón, cigüeña, flamenco
mamífero: monotrema, marsupial, placentario=euterio
placentario: primate, roedor, cetáceo, quiróptero, ungulado, felino=félido, cánido
felino: león, tigre, jaguar=yaguareté, puma, leopardo, lince, gato, guepardo
(mamífero silvestre): lobo, zorro, oso, ciervo=venado, jabalí, elefante, jirafa, cebra, ballena, delfín, murciélago, ratón, foca, canguro
primate: chimpancé, gorila, orangután, gibón, bonobo, lémur, macaco, ser humano
camélido: llama, alpaca, vicuña, guanaco, camello, dromedario
homínido: Australopithecus=australopiteco, Homo habilis, Homo erectus, Homo ergaster, Homo antecessor, Homo heidelbergensis, Homo neanderthalensis=neandertal=hombre de Neandertal, Homo sapiens, Ardipithecus, Paranthropus
(animal según su dieta): herbívoro, carnívoro, omnívoro, detritívoro
(animal según su desarrollo): ovíparo, vivíparo, ovovivíparo
(etapa de la metamorfosis): huevo, larva, pupa=crisálida, ninfa, adulto=imago
(respiración animal): respiración branquial, respiración pulmonar, respiración traqueal, respiración cutánea
(cubierta corporal): pelo, pluma, escama, caparazón, concha
(apéndice animal): ala, aleta, pata, antena, tentáculo, cola, quelícero
simetría: simetría radial, simetría bilateral
planta: briófito=briofita=briófita, pteridófito=pteridofita=pteridófita, gimnosperma, angiosperma
angiosperma: monocotiledónea, dicotiledónea
(forma de vida vegetal): árbol, arbusto, hierba, liana, musgo, helecho, liquen, alga
árbol: pino, roble, encina, haya, abeto, alcornoque, castaño, eucalipto, sauce, álamo=chopo, abedul, cedro, ciprés, araucaria, caoba, ceiba
órgano vegetal: raíz, tallo, hoja, flor, fruto, semilla
(pieza floral): sépalo, pétalo, estambre, pistilo=carpelo, receptáculo, pedúnculo
verticilo floral: cáliz, corola, androceo, gineceo
(parte de los órganos sexuales de la flor): antera, filamento, estigma, estilo, ovario
(parte de la hoja): limbo, pecíolo=peciolo, haz, envés, estoma, cutícula, mesófilo
(parte de la semilla): cotiledón, endospermo, radícula, plúmula, tegumento
(capa del fruto): epicarpio=exocarpio, mesocarpio, endocarpio
fruto: baya, drupa, legumbre, aquenio, pomo, cariópside
tallo subterráneo: rizoma, tubérculo, bulbo, cormo
tejido vegetal: xilema, floema, parénquima, colénquima, esclerénquima, meristemo=meristema, epidermis, súber
savia: savia bruta, savia elaborada
hormona vegetal=fitohormona: auxina, giberelina, citoquinina=citocinina, etileno, ácido abscísico
tropismo: fototropismo, geotropismo=gravitropismo, hidrotropismo, tigmotropismo, quimiotropismo
(proceso de las plantas): polinización, germinación, floración, transpiración, fotosíntesis, fecundación, dispersión
(generación del ciclo vegetal): gametofito=gametófito, esporofito=esporófito
reproducción: reproducción sexual, reproducción asexual
reproducción asexual: gemación, bipartición=fisión binaria, esporulación, fragmentación, partenogénesis
hongo: ascomiceto, basidiomiceto, zigomiceto=cigomiceto, quitridio
(estructura de los hongos): hifa, micelio, espora, esporangio, basidio, asca
protozoo: ameba, paramecio, tripanosoma, plasmodio=Plasmodium, euglena
alga: alga verde=clorofita, alga roja=rodofita, alga parda=feofita, diatomea, dinoflagelado
(organismo según su nutrición): autótrofo, heterótrofo, mixótrofo
nivel trófico: productor, consumidor primario, consumidor secundario, consumidor terciario, descomponedor
relación interespecífica: depredación, competencia, parasitismo, mutualismo, comensalismo, amensalismo, inquilinismo
(papel en una relación ecológica): depredador, presa, parásito, hospedador=huésped=hospedero, competidor
(componente del ecosistema): biotopo, biocenosis=comunidad biológica, nicho ecológico, ecotono
factor abiótico: temperatura, luz, humedad, salinidad, pH, presión, suelo, viento
bioma: tundra, taiga=bosque boreal, sabana, desierto, estepa, pradera, selva=selva tropical=bosque tropical, bosque templado, bosque mediterráneo, manglar, páramo
(comunidad acuática): plancton, necton, bentos, neuston
plancton: fitoplancton, zooplancton
ciclo biogeoquímico: ciclo del carbono, ciclo del nitrógeno, ciclo del fósforo, ciclo del azufre, ciclo del agua=ciclo hidrológico, ciclo del oxígeno
(etapa del ciclo del nitrógeno): fijación, nitrificación, desnitrificación, amonificación, asimilación
sucesión ecológica: sucesión primaria, sucesión secundaria
(especie según su situación): especie endémica=endemismo, especie invasora, especie amenazada, especie pionera, especie clave
(mecanismo evolutivo): selección natural, mutación, deriva genética=deriva génica, flujo genético=flujo génico, recombinación
selección natural: selección direccional, selección estabilizadora, selección disruptiva, selección sexual
especiación: especiación alopátrica, especiación simpátrica, especiación parapátrica, especiación peripátrica
(teoría sobre las especies): fijismo, creacionismo, catastrofismo, lamarckismo, darwinismo, neodarwinismo=teoría sintética, equilibrio puntuado, neutralismo
(hipótesis sobre el origen de la vida): generación espontánea, panspermia, biogénesis, mundo de ARN, evolución química
(órgano como prueba evolutiva): órgano homólogo, órgano análogo, órgano vestigial
(patrón evolutivo): evolución convergente=convergencia evolutiva, evolución divergente, coevolución, radiación adaptativa, extinción
(estrategia de supervivencia): mimetismo, camuflaje=cripsis, hibernación, migración, estivación
(dominio biológico): Bacteria, Archaea, Eukarya=Eukaryota
(grupo en cladística): grupo monofilético=clado, grupo parafilético, grupo polifilético
cordado: urocordado=tunicado, cefalocordado, vertebrado
(rasgo de los cordados): notocorda=notocordio, tubo neural, hendidura faríngea, cola postanal
(animal según su cavidad): acelomado, pseudocelomado=seudocelomado, celomado
(animal según su blastoporo): protóstomo, deuteróstomo
(grupo de peces): agnato, condrictio=pez cartilaginoso, osteíctio=pez óseo
(orden de anfibios): anuro, urodelo, ápodo
(forma de los cnidarios): pólipo, medusa
anélido: oligoqueto, poliqueto, hirudíneo
(gusano): lombriz, sanguijuela, tenia=solitaria, planaria, oxiuro, triquina, duela
equinodermo: estrella de mar, erizo de mar, holoturia=pepino de mar, ofiura, crinoideo=lirio de mar
crustáceo: cangrejo, langosta, gamba=camarón, percebe, copépodo, kril=krill, cochinilla
cefalópodo: pulpo, calamar, sepia=jibia, nautilo
gasterópodo: caracol, babosa, lapa
bivalvo: mejillón, almeja, ostra, berberecho, vieira
miriápodo: ciempiés, milpiés
(región del cuerpo de un artrópodo): cabeza, tórax, abdomen, cefalotórax
(casta de insectos sociales): reina, obrera, zángano, soldado
metamorfosis: metamorfosis completa, metamorfosis incompleta
esqueleto: exoesqueleto, endoesqueleto, hidroesqueleto
órgano respiratorio: branquia=agalla, pulmón, tráquea, piel
(órgano excretor animal): protonefridio, metanefridio, tubo de Malpighi=túbulo de Malpighi, glándula verde, riñón
(sistema circulatorio animal): circulación abierta, circulación cerrada
(cavidad del estómago de los rumiantes): panza=rumen, redecilla, libro=omaso, cuajar=abomaso
(órgano digestivo animal): buche, molleja, cloaca, rádula, hepatopáncreas, cavidad gastrovascular
(animal según su fuente de calor): endotermo, ectotermo
(animal según su temperatura): homeotermo, poiquilotermo
fecundación: fecundación interna, fecundación externa
(individuo según su sexo): macho, hembra, hermafrodita
comportamiento animal: cortejo, territorialidad, cuidado parental, forrajeo, migración, impronta
(agrupación animal): manada, bandada, banco=cardumen, enjambre, colonia, rebaño
relación intraespecífica: asociación familiar, asociación gregaria, asociación colonial, asociación estatal
cetáceo: ballena, delfín, orca, cachalote, marsopa, narval
roedor: ratón, rata, ardilla, castor, capibara=carpincho, cobaya=cuy, chinchilla, hámster
marsupial: canguro, koala, zarigüeya=tlacuache, wombat, demonio de Tasmania
cánido: lobo, perro, zorro, coyote, chacal, dingo
ungulado: caballo, cebra, rinoceronte, tapir, ciervo, jirafa, bisonte, antílope, hipopótamo, reno
dinosaurio: tiranosaurio=Tyrannosaurus, Triceratops, diplodocus=Diplodocus, velocirraptor=Velociraptor, estegosaurio, iguanodonte
(cambio de la hominización): bipedismo=bipedestación, encefalización, liberación de las manos, lenguaje articulado, pulgar oponible
(familia de plantas): gramíneas=poáceas, leguminosas=fabáceas, rosáceas, solanáceas, asteráceas=compuestas, orquídeas=orquidáceas, cactáceas, crucíferas, palmeras=arecáceas
gimnosperma: conífera, cícada, ginkgo, gnetal
conífera: pino, abeto, cedro, ciprés, secuoya, alerce, tejo, enebro
(planta de matorral): romero, tomillo, jara, brezo, lavanda, retama, lentisco, esparto
(planta según su ambiente): xerófita, hidrófita, halófita, epífita, mesófita
(hoja según su duración): hoja caduca, hoja perenne
(planta según su ciclo): planta anual, planta bienal, planta perenne
(planta según sus sexos): planta monoica, planta dioica, planta hermafrodita
raíz: raíz axonomorfa=raíz pivotante, raíz fasciculada, raíz adventicia, raíz napiforme
(parte de la raíz): cofia=caliptra, pelo absorbente=pelo radical, endodermis, periciclo, cilindro vascular
(parte del tallo): nudo, entrenudo, yema, corteza, médula, cámbium
(célula conductora vegetal): traqueida, elemento de vaso, tubo criboso, célula acompañante
meristemo: meristemo apical, meristemo lateral, meristemo intercalar
inflorescencia: racimo, espiga, umbela, capítulo, corimbo, amento, panícula
polinización: polinización anemófila=anemofilia, polinización entomófila=entomofilia, ornitofilia, hidrofilia, autopolinización
(dispersión de semillas): anemocoria, zoocoria, hidrocoria, autocoria
(multiplicación vegetativa): esqueje=estaca, acodo, injerto, estolón
(respuesta a un estímulo): tropismo, nastia, taxia=tactismo, fotoperiodismo
(forma común de hongo): levadura, moho, seta
(asociación simbiótica): liquen, micorriza, nódulo radicular, microbiota
ecosistema: ecosistema terrestre, ecosistema marino, ecosistema de agua dulce, ecosistema urbano
(zona acuática): zona litoral, zona nerítica, zona pelágica, zona batial, zona abisal, zona hadal
(estrato de vegetación): estrato arbóreo, estrato arbustivo, estrato herbáceo, estrato muscinal
(parámetro trófico): biomasa, producción primaria, producción secundaria, tiempo de renovación, eficiencia ecológica
(representación trófica): cadena trófica=cadena alimentaria=cadena alimenticia, red trófica=red alimentaria, pirámide trófica=pirámide ecológica
(modelo de crecimiento poblacional): crecimiento exponencial, crecimiento logístico
(estrategia reproductiva): estrategia r=estratega de la r, estrategia K=estratega de la K
biodiversidad=diversidad biológica: diversidad genética, diversidad de especies, diversidad de ecosistemas
(amenaza a la biodiversidad): destrucción del hábitat=pérdida de hábitat, especie invasora, sobreexplotación, contaminación, cambio climático
(región biogeográfica): Paleártico, Neártico, Neotrópico, Afrotrópico, Australasia, Indomalaya
aislamiento reproductivo: aislamiento geográfico, aislamiento temporal, aislamiento etológico, aislamiento mecánico, aislamiento gamético
(escala de la evolución): microevolución, macroevolución
(prueba de la evolución): registro fósil, anatomía comparada, embriología, biogeografía, biología molecular
(rama de la zoología): entomología, ornitología, ictiología, herpetología, malacología, primatología
ave rapaz=rapaz: águila, halcón, buitre, búho, lechuza, milano, azor, cernícalo, quebrantahuesos, cóndor
(ave no voladora): avestruz, ñandú, emú, kiwi, casuario, pingüino, dodo
serpiente: víbora, cobra, boa, pitón, anaconda, culebra, serpiente de cascabel
lagarto: iguana, camaleón, geco, lagartija, varano
(mamífero americano): armadillo, perezoso, oso hormiguero, tapir, pecarí, ocelote, coatí, manatí, huemul, mapache
(fauna ibérica): lince ibérico, águila imperial, oso pardo, lobo ibérico, cabra montés, urogallo, corzo, nutria
(árbol americano): quebracho, algarrobo, ombú, ahuehuete, jacarandá, lenga, coihue, guayacán, mezquite, quina
(planta ornamental): rosa, clavel, tulipán, orquídea, margarita, lirio, geranio, jazmín, dalia
(planta de zonas áridas): cactus=cacto, nopal, agave=maguey, aloe, acacia, baobab, palmera datilera
(parte de un pez): aleta, escama, opérculo, vejiga natatoria, línea lateral, branquia
(parte del huevo amniota): cáscara, clara, yema, amnios, corion, alantoides
(forma de locomoción): vuelo, natación, marcha, salto, reptación
(adaptación según su naturaleza): adaptación morfológica, adaptación fisiológica, adaptación conductual
(estado de conservación): preocupación menor, casi amenazada, vulnerable, en peligro, en peligro crítico, extinta
(distribución de una población): distribución uniforme, distribución aleatoria, distribución agregada
(hito de la historia de la vida): Gran Oxidación, explosión cámbrica, colonización de la tierra, extinción del Pérmico, extinción del Cretácico
(fósil de transición o viviente): Archaeopteryx, Tiktaalik, Ichthyostega, celacanto, Ambulocetus
(parte de un helecho o musgo): fronde, soro, prótalo, rizoide, arquegonio, anteridio
proceso biológico: respiración, fotosíntesis, digestión, reproducción, crecimiento, excreción, locomoción, transpiración, descomposición, fermentación, hibernación
(etapa de la reproducción animal): celo=estro, cortejo, apareamiento=cópula, fecundación, gestación, puesta, incubación, eclosión, parto, lactancia, destete
(parte del cuerpo de un animal): pata, ala, cola, pico, garra, pezuña, cuerno, hocico, aleta, antena, joroba, caparazón, tentáculo, oreja, diente
mamífero: perro, gato, caballo, vaca, oveja, cabra, cerdo, lobo, zorro, oso, león, tigre, elefante, mono, ciervo, jabalí, conejo, rata, ratón, ballena, delfín, murciélago, camello, jaguar
(gran grupo de animales): mamífero, ave, reptil, anfibio, pez, insecto, molusco, crustáceo, araña, gusano, medusa, esponja
(parte de una planta): raíz, tallo, hoja, flor, fruto, semilla, yema, corteza, espina, tubérculo, bulbo, polen
(parte de un árbol): tronco, rama, raíz, copa, corteza
hábitat: bosque, pradera, sabana, desierto, tundra, estepa, pantano, manglar, arrecife, lago, río, estanque, páramo, matorral, estuario
(conjunto de seres vivos de un lugar): fauna, flora=vegetación, microbiota
(alimento de un animal): hierba, semilla, fruto, néctar, insecto, plancton, carroña, pez, hoja
(presión sobre las especies): caza, pesca, deforestación, contaminación, urbanización, cambio climático, incendio, sequía, enfermedad
(proceso de la evolución): selección natural, deriva genética, mutación, migración, hibridación, selección artificial, extinción, aislamiento reproductivo
(rasgo de una especie): tamaño, peso, color, longevidad, dieta, hábitat, área de distribución, comportamiento, fecundidad
(aspecto estudiado de un organismo): morfología, fisiología, comportamiento, ecología, genética, taxonomía, filogenia
categoría taxonómica: subespecie, especie, género, familia, orden, clase, filo, reino
(producto animal): leche, carne, lana, cuero, huevo, miel, marfil, seda, cera, grasa
(refugio animal): nido, madriguera, colmena, cueva, hormiguero, capullo
(necesidad de las plantas): agua, luz solar, dióxido de carbono, sales minerales, calor, oxígeno
ave: águila, halcón, búho, cuervo, paloma, gorrión, pato, gallina, cigüeña, pingüino, avestruz, loro, golondrina, cóndor, pinzón, colibrí
(animal pequeño): abeja, hormiga, mariposa, mosca, mosquito, araña, caracol, lombriz, saltamontes, pulgón, escarabajo, avispa, termita, garrapata
(animal marino): ballena, delfín, tiburón, atún, foca, tortuga, pulpo, medusa, coral, cangrejo, ostra, mejillón, erizo de mar, sardina
árbol: roble, haya, pino, abeto, encina, abedul, álamo, sauce, castaño, olivo, palmera, eucalipto, ceiba, cedro
(grupo de organismos fotosintéticos): alga, musgo, helecho, conífera, angiosperma, liquen, cianobacteria
(actividad de un animal): caza, migración, nidificación, acicalamiento, juego, descanso, marcaje del territorio, hibernación
(sentido de un animal): vista=visión, oído=audición, olfato, tacto, gusto, ecolocalización
(cría de un animal): potro, ternero, cordero, cachorro, polluelo, renacuajo, oruga, alevín
(propiedad de un ecosistema): biomasa, productividad, riqueza de especies, resiliencia, estabilidad, conectividad
(protección de la naturaleza): reintroducción, cría en cautividad, reforestación, reserva natural, corredor ecológico, veda, banco de semillas
Homo: Homo habilis, Homo erectus, Homo sapiens, neandertal, Homo antecessor
ser vivo=organismo vivo=organismo: animal, planta, hongo, bacteria, protista
(uso de una planta): alimentación, medicina, ornamentación, construcción, leña, tinte, forraje
(dinámica de un ecosistema): flujo de energía, ciclo de la materia, sucesión ecológica, perturbación
`;
