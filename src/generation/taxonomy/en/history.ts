import type { SubjectTaxonomy } from '../Taxonomy';

export const HISTORY: SubjectTaxonomy = `
(period of history): prehistory, antiquity=classical antiquity, Middle Ages=medieval period, early modern period, modern era
(prehistoric age): Stone Age, Copper Age=Chalcolithic, Bronze Age, Iron Age
(part of the Stone Age): Paleolithic=Palaeolithic=Old Stone Age, Mesolithic, Neolithic=New Stone Age
(part of the Middle Ages): Early Middle Ages, High Middle Ages, Late Middle Ages
(European transformation): Renaissance, Reformation=Protestant Reformation, Counter-Reformation=Catholic Reformation, Scientific Revolution, Enlightenment=Age of Enlightenment=Age of Reason, Industrial Revolution, Age of Discovery=Age of Exploration
historical source: primary source, secondary source
(kind of record): letter, diary, chronicle, inscription, newspaper, census, memoir, photograph, coin
archaeological site: Stonehenge, Çatalhöyük, Göbekli Tepe, Lascaux, Pompeii, Machu Picchu, Angkor Wat, Great Zimbabwe, Petra, Knossos, Mohenjo-daro, Harappa
(ancient civilization): Mesopotamia, Egypt=ancient Egypt, Greece=ancient Greece, Rome=ancient Rome, Persia, China, Indus Valley civilization=Indus Valley civilisation=Harappan civilization, Nubia, Phoenicia
(ancient Near Eastern people): Sumerians, Akkadians, Babylonians, Assyrians, Hittites, Phoenicians, Persians, Egyptians, Israelites=Hebrews, Medes, Philistines, Hyksos
(ancient Mediterranean people): Greeks, Romans, Etruscans, Carthaginians, Minoans, Mycenaeans, Macedonians, Celts, Persians, Egyptians
(Mesopotamian city): Ur, Uruk, Babylon, Nineveh, Akkad, Lagash, Assur=Ashur, Nippur
(period of ancient Egypt): Early Dynastic Period, Old Kingdom, Middle Kingdom, New Kingdom, Late Period, Ptolemaic period
(Greek city-state): Athens, Sparta, Corinth, Thebes, Argos, Syracuse, Miletus, Megara
(period of ancient Greece): Greek Dark Ages, Archaic period, Classical period, Hellenistic period
(Greek alliance): Delian League, Peloponnesian League, League of Corinth, Achaean League
(Roman regime): Roman Kingdom, Roman Republic, Roman Empire
(Roman office): consul, praetor, quaestor, censor, tribune, aedile, dictator
(Roman social group): patrician, plebeian, equestrian, freedman, slave
(Roman province): Gaul, Britannia, Hispania, Judea=Judaea, Dacia, Illyricum, Pannonia
(Roman dynasty): Julio-Claudian dynasty, Flavian dynasty, Nerva-Antonine dynasty, Severan dynasty
ancient war: Trojan War, Persian Wars=Greco-Persian Wars, Peloponnesian War, Punic Wars, Gallic Wars, Macedonian Wars, Samnite Wars
ancient battle: Battle of Marathon, Battle of Thermopylae, Battle of Salamis, Battle of Plataea, Battle of Gaugamela, Battle of Issus, Battle of Cannae, Battle of Zama, Battle of Actium, Battle of Pharsalus, Battle of Adrianople
(people of early medieval Europe): Visigoths, Ostrogoths, Vandals, Franks, Lombards, Huns, Saxons, Angles, Jutes, Vikings=Norsemen, Normans, Slavs, Magyars, Picts, Britons
empire: Roman Empire, Persian Empire=Achaemenid Empire, Assyrian Empire, Akkadian Empire, Babylonian Empire, Seleucid Empire, Parthian Empire, Sasanian Empire=Sassanid Empire, Maurya Empire=Mauryan Empire, Gupta Empire, Kushan Empire
empire: Byzantine Empire=Eastern Roman Empire, Western Roman Empire, Holy Roman Empire, Carolingian Empire, Ottoman Empire, Mongol Empire, Mughal Empire, Safavid Empire, Timurid Empire, Khmer Empire
empire: British Empire, Spanish Empire, Portuguese Empire, French Empire, Russian Empire, German Empire, Ottoman Empire, Austria-Hungary=Austro-Hungarian Empire, Japanese Empire=Empire of Japan
caliphate: Rashidun Caliphate, Umayyad Caliphate=Umayyads=Umayyad dynasty, Abbasid Caliphate=Abbasids=Abbasid dynasty, Fatimid Caliphate=Fatimids
(Mongol successor state): Golden Horde, Ilkhanate, Chagatai Khanate, Yuan dynasty
Chinese dynasty: Xia dynasty, Shang dynasty, Zhou dynasty, Qin dynasty, Han dynasty, Sui dynasty, Tang dynasty, Song dynasty, Yuan dynasty, Ming dynasty, Qing dynasty
(Japanese period): Nara period, Heian period, Kamakura period, Muromachi period, Edo period=Tokugawa period, Meiji period=Meiji era
(Japanese social rank): emperor, shogun, daimyo, samurai, peasant, merchant
(African state of the past): Ghana Empire, Mali Empire, Songhai Empire, Aksum=Axum, Kush, Kingdom of Kongo, Kingdom of Benin, Zulu Kingdom, Asante Empire=Ashanti Empire
(pre-Columbian people): Maya=Mayans, Aztecs=Aztec=Mexica, Incas=Inca, Olmecs=Olmec, Toltecs=Toltec, Zapotecs=Zapotec, Moche, Taíno=Taino
(pre-Columbian city): Tenochtitlan=Tenochtitlán, Teotihuacan, Cusco=Cuzco, Tikal, Chichen Itza, Cahokia
Native American people: Cherokee, Iroquois=Haudenosaunee, Sioux, Navajo=Diné, Apache, Comanche, Cheyenne, Choctaw, Chickasaw, Seminole, Shawnee, Powhatan, Wampanoag, Huron, Hopi, Nez Perce
European dynasty: Habsburgs=Hapsburgs=House of Habsburg, Bourbons=House of Bourbon, Romanovs=Romanov dynasty, Hohenzollerns, Valois, Capetians, Carolingians, Merovingians, Medici
(English royal house): Normans, Plantagenets=House of Plantagenet, Tudors=House of Tudor, Stuarts=House of Stuart, Hanoverians=House of Hanover, House of Windsor
(side in an English civil conflict): Lancastrians=House of Lancaster, Yorkists=House of York, Royalists=Cavaliers, Parliamentarians=Roundheads, Jacobites, Covenanters
(Anglo-Saxon kingdom): Wessex, Mercia, Northumbria, East Anglia, Kent
(British era): Tudor period, Stuart period, Georgian era, Victorian era, Edwardian era
ruler: king, queen, emperor, pharaoh, sultan, caliph, tsar=czar, shah, khan, shogun
noble: duke, earl, baron, marquess=marquis, viscount
(medieval social position): king, noble, knight, peasant, merchant, monk, artisan=craftsman
(estate of the realm): clergy=First Estate, nobility=Second Estate, Third Estate=commoners
(labour system): slavery, serfdom, indentured servitude, sharecropping, wage labor=wage labour, encomienda
(medieval institution): manor, guild, monastery, university, parliament
crusade: First Crusade, Second Crusade, Third Crusade, Fourth Crusade, Albigensian Crusade
(military order): Knights Templar=Templars, Knights Hospitaller=Hospitallers, Teutonic Knights=Teutonic Order
medieval battle: Battle of Hastings, Battle of Stamford Bridge, Battle of Agincourt, Battle of Crécy, Battle of Poitiers, Battle of Bannockburn, Battle of Bosworth=Battle of Bosworth Field, Battle of Towton, Battle of Tours, Battle of Manzikert, Battle of Hattin
(church assembly): Council of Nicaea, Council of Chalcedon, Council of Constance, Council of Trent, Diet of Worms, Second Vatican Council=Vatican II
(trade network): Silk Road=Silk Roads, trans-Saharan trade, Indian Ocean trade, triangular trade, Hanseatic League
(trade good): silk, spice, gold, silver, ivory, salt, porcelain, tea, sugar, tobacco, cotton, fur, opium, wool
(chartered company): British East India Company, Dutch East India Company=VOC, Hudson's Bay Company, Virginia Company, Royal African Company
(historical catastrophe): Black Death, Plague of Justinian, Great Plague of London, Great Fire of London, Spanish flu, Irish Potato Famine=Great Famine, Dust Bowl
war: Hundred Years' War, Wars of the Roses, Thirty Years' War, English Civil War, War of the Spanish Succession, War of the Austrian Succession, Seven Years' War=French and Indian War, Napoleonic Wars, Crimean War, Franco-Prussian War, Great Northern War
war: American Revolutionary War=Revolutionary War=American War of Independence, War of 1812, Mexican-American War=Mexican War, American Civil War, Spanish-American War, World War I=First World War=Great War=WWI, World War II=Second World War=WWII, Korean War, Vietnam War, Gulf War=Persian Gulf War, Iraq War
war: Opium Wars, Boer War, Russo-Japanese War, Sino-Japanese War, Balkan Wars, Russian Civil War, Spanish Civil War, Chinese Civil War, Six-Day War, Yom Kippur War, Falklands War, Iran-Iraq War, Algerian War
revolution: American Revolution, French Revolution, Haitian Revolution, Glorious Revolution, Russian Revolution, Mexican Revolution, Cuban Revolution, Iranian Revolution, Revolutions of 1848
(Russian upheaval): Revolution of 1905=1905 Revolution, February Revolution, October Revolution=Bolshevik Revolution, Kronstadt rebellion, Decembrist revolt
rebellion: Peasants' Revolt, Pilgrimage of Grace, Indian Rebellion of 1857=Indian Mutiny=Sepoy Mutiny, Taiping Rebellion, Boxer Rebellion, Easter Rising, Mau Mau Uprising, Paris Commune
rebellion: Bacon's Rebellion, Shays' Rebellion=Shays's Rebellion, Whiskey Rebellion, Stono Rebellion, Nat Turner's Rebellion, Pontiac's Rebellion, Pueblo Revolt
(English constitutional document): Magna Carta, Petition of Right, English Bill of Rights, Act of Settlement, Act of Supremacy, Act of Union=Acts of Union, Habeas Corpus Act
(British reform law): Great Reform Act=Reform Act 1832, Factory Act, Poor Law, Public Health Act, Education Act, Representation of the People Act, National Insurance Act
(British protest movement): Chartists, Luddites, suffragettes, Levellers, Diggers
(English Civil War battle): Battle of Edgehill, Battle of Marston Moor, Battle of Naseby, Battle of Worcester
(early American settlement): Jamestown, Plymouth, Roanoke, New Amsterdam, St. Augustine, Massachusetts Bay Colony
(American colonial territory): New Spain, New France, New Netherland, New England, New Sweden
(colonial religious group): Puritans, Quakers, Anglicans, Catholics, Huguenots, Baptists
(British law before the American Revolution): Stamp Act, Sugar Act, Tea Act, Townshend Acts, Coercive Acts=Intolerable Acts, Quartering Act, Declaratory Act, Navigation Acts, Proclamation of 1763, Currency Act
(event before American independence): Boston Massacre, Boston Tea Party, First Continental Congress, Second Continental Congress, Stamp Act Congress
(side in the American Revolution): Patriots, Loyalists, Hessians
(Revolutionary War battle): Battles of Lexington and Concord=Lexington and Concord, Battle of Bunker Hill, Battle of Trenton, Battle of Saratoga, Battle of Yorktown=Siege of Yorktown, Battle of Cowpens
(US founding document): Declaration of Independence, Articles of Confederation, Constitution=United States Constitution, Federalist Papers, Mayflower Compact, Northwest Ordinance
(constitutional proposal): Virginia Plan, New Jersey Plan, Great Compromise=Connecticut Compromise, Three-Fifths Compromise=three-fifths compromise
(US territorial acquisition): Louisiana Purchase, Gadsden Purchase, Mexican Cession, Alaska Purchase, annexation of Texas, Oregon Treaty
(antebellum measure): Missouri Compromise, Compromise of 1850, Kansas-Nebraska Act, Fugitive Slave Act, Wilmot Proviso, Indian Removal Act, Homestead Act
(Civil War side): Union, Confederacy=Confederate States of America
(American Civil War battle): Battle of Gettysburg=Gettysburg, Battle of Antietam=Antietam, Battle of Bull Run=Bull Run, Battle of Shiloh=Shiloh, Siege of Vicksburg=Vicksburg, Battle of Chancellorsville=Chancellorsville, Battle of Fredericksburg=Fredericksburg, Fort Sumter
(US era): Reconstruction, Gilded Age, Progressive Era, Roaring Twenties=Jazz Age, Great Depression, Era of Good Feelings
(US reform movement): abolitionism=abolitionist movement, temperance movement=temperance, women's suffrage=suffrage movement, labor movement=labour movement, civil rights movement, Populism
(US presidential programme): Square Deal, New Freedom, New Deal, Fair Deal, New Frontier, Great Society
(New Deal agency): Civilian Conservation Corps=CCC, Works Progress Administration=WPA, Tennessee Valley Authority=TVA, Agricultural Adjustment Administration=AAA, National Recovery Administration, Public Works Administration=PWA, Federal Deposit Insurance Corporation=FDIC
(US foreign policy): Monroe Doctrine, Roosevelt Corollary, Open Door policy, Good Neighbor policy, Truman Doctrine, Marshall Plan, Eisenhower Doctrine, Nixon Doctrine, Reagan Doctrine, Lend-Lease
(civil rights organization): NAACP=National Association for the Advancement of Colored People, SCLC=Southern Christian Leadership Conference, SNCC=Student Nonviolent Coordinating Committee, Congress of Racial Equality, Black Panther Party=Black Panthers, Nation of Islam
(civil rights campaign): Montgomery bus boycott=Montgomery Bus Boycott, Freedom Rides, March on Washington, Freedom Summer, Greensboro sit-ins, Birmingham campaign
(means of disenfranchisement): poll tax, literacy test, grandfather clause, white primary
(US labor organization): Knights of Labor, American Federation of Labor=AFL, Industrial Workers of the World=IWW, Congress of Industrial Organizations
(French revolutionary body): Estates-General=Estates General, National Assembly, Legislative Assembly, National Convention, Committee of Public Safety, Directory, Consulate
(French revolutionary group): Jacobins, Girondins, sans-culottes, royalists, émigrés
(French revolutionary event): Tennis Court Oath, storming of the Bastille, Great Fear, flight to Varennes, September Massacres, Reign of Terror, Thermidorian Reaction
(French regime): Ancien Régime=Old Regime, First Republic, Bourbon Restoration, July Monarchy, Second Empire, Third Republic, Vichy France, Fourth Republic, Fifth Republic
(Napoleonic battle): Battle of Trafalgar=Trafalgar, Battle of Austerlitz=Austerlitz, Battle of Waterloo=Waterloo, Battle of Borodino=Borodino, Battle of Leipzig, Battle of Jena, Battle of Marengo
treaty: Treaty of Versailles, Treaty of Paris, Peace of Westphalia=Treaty of Westphalia, Treaty of Utrecht, Treaty of Tordesillas, Treaty of Ghent, Treaty of Guadalupe Hidalgo, Treaty of Nanking=Treaty of Nanjing, Peace of Augsburg, Treaty of Verdun
treaty: Treaty of Versailles, Treaty of Brest-Litovsk, Treaty of Saint-Germain, Treaty of Trianon, Treaty of Sèvres, Treaty of Lausanne, Locarno Treaties=Locarno Pact, Kellogg-Briand Pact, Munich Agreement, Molotov-Ribbentrop Pact=Nazi-Soviet Pact
(diplomatic conference): Congress of Vienna, Berlin Conference, Paris Peace Conference, Tehran Conference, Yalta Conference, Potsdam Conference, Bretton Woods Conference, Bandung Conference
military alliance: Triple Entente, Triple Alliance, Central Powers, Axis=Axis powers, NATO=North Atlantic Treaty Organization, Warsaw Pact, SEATO
(wartime coalition): Allies=Allied Powers, Axis=Axis powers, Central Powers
(cause of World War I): militarism, imperialism, nationalism, alliance system
(First World War battle): Battle of the Somme=Somme, Battle of Verdun=Verdun, Battle of the Marne=Marne, Battle of Passchendaele=Passchendaele, Gallipoli campaign=Gallipoli, Battle of Jutland=Jutland, Battle of Tannenberg=Tannenberg
(Second World War battle): Battle of Britain, Battle of Stalingrad=Stalingrad, Battle of Midway=Midway, Battle of Kursk=Kursk, Battle of El Alamein=El Alamein, Battle of the Bulge, D-Day=Normandy landings, Pearl Harbor, Battle of Iwo Jima=Iwo Jima, Battle of Okinawa=Okinawa, Guadalcanal, Dunkirk
military operation: Operation Barbarossa, Operation Overlord, Operation Torch, Operation Market Garden, Operation Sea Lion, Operation Desert Storm, Operation Rolling Thunder
(war front): Western Front, Eastern Front, Italian Front, home front
(great power of the twentieth century): United States, Soviet Union=USSR, Britain, France, Germany, Japan, Italy, China
(former state): Soviet Union=USSR, Yugoslavia, Czechoslovakia, East Germany=German Democratic Republic=GDR, West Germany, Prussia, Austria-Hungary
(German regime): German Empire, Weimar Republic, Nazi Germany=Third Reich, East Germany, West Germany
(Nazi organization): SS=Schutzstaffel, SA=Sturmabteilung, Gestapo, Hitler Youth, German Labour Front
(interwar German event): Spartacist uprising, Kapp Putsch, Beer Hall Putsch=Munich Putsch, Reichstag fire, Night of the Long Knives, Kristallnacht, Anschluss
(Nazi camp): Auschwitz, Treblinka, Dachau, Sobibor, Buchenwald, Bergen-Belsen
(Russian political group): Bolsheviks, Mensheviks, Socialist Revolutionaries, Kadets
(Soviet policy): War Communism, New Economic Policy=NEP, collectivization=collectivisation, Five-Year Plan, de-Stalinization=de-Stalinisation, glasnost, perestroika
(Chinese communist episode): Long March, Great Leap Forward, Cultural Revolution, Hundred Flowers Campaign
(Cold War crisis): Berlin Blockade, Cuban Missile Crisis, Suez Crisis, Hungarian Revolution=Hungarian Uprising, Prague Spring, Bay of Pigs invasion=Bay of Pigs, U-2 incident
(foreign policy stance): containment, détente=detente, appeasement, isolationism, deterrence, brinkmanship, rollback
(armed service): army, navy, air force, marines, coast guard
(arm of an army): infantry, cavalry, artillery
military unit: platoon, battalion, regiment, brigade, division, corps
weapon: sword, spear, bow, crossbow, axe, musket, cannon, catapult, pike
weapon: machine gun, rifle, tank, poison gas, submarine, grenade, missile, atomic bomb=atom bomb
warship: battleship, aircraft carrier, cruiser, destroyer, submarine, frigate
warfare: trench warfare, guerrilla warfare, siege warfare, naval warfare, chemical warfare, blitzkrieg
(ancient city): Rome, Athens, Carthage, Alexandria, Babylon, Troy, Tyre, Persepolis, Memphis, Jerusalem, Antioch, Byzantium
(Hellenistic dynasty): Ptolemies=Ptolemaic dynasty, Seleucids, Antigonids, Attalids
(Athenian institution): Assembly=ekklesia=ecclesia, Council of 500=boule, Areopagus, archon, ostracism
(Greek social group): citizen, metic, helot, perioikoi
(Roman public building): forum, basilica, aqueduct, amphitheater=amphitheatre, bathhouse, circus, temple
(Egyptian site): Giza, Thebes, Memphis, Amarna, Saqqara, Abu Simbel, Valley of the Kings
(steppe people): Scythians, Huns, Xiongnu, Mongols, Avars, Khazars, Seljuks, Sarmatians
(Indian state of the past): Maurya Empire, Gupta Empire, Delhi Sultanate, Mughal Empire, Maratha Empire, Chola dynasty, Vijayanagara Empire, British Raj
(Iberian kingdom): Castile, Aragon, León, Navarre, Portugal, Granada
(Italian state of the past): Papal States, Republic of Venice, Kingdom of Naples, Duchy of Milan, Piedmont-Sardinia, Republic of Florence
(feudal due): tithe, scutage, corvée, tallage, homage
(party to a feudal bond): lord, vassal
(Reformation text): Ninety-five Theses=95 Theses, Augsburg Confession, Book of Common Prayer, Institutes of the Christian Religion, Edict of Nantes, Thirty-nine Articles
(English plot): Gunpowder Plot, Babington Plot, Ridolfi Plot, Throckmorton Plot, Popish Plot
(seventeenth-century English phase): Personal Rule, Commonwealth, Protectorate, Restoration, Glorious Revolution
(English parliament): Model Parliament, Reformation Parliament, Short Parliament, Long Parliament, Rump Parliament
(Spanish colonial caste): peninsular, criollo=creole, mestizo, mulatto
colony: royal colony, proprietary colony, charter colony
(colonial region of British America): New England Colonies, Middle Colonies, Southern Colonies
(famous ship): Mayflower, Titanic, Lusitania, Santa María, HMS Beagle, USS Maine, Amistad, Bismarck
(American westward route): Oregon Trail, Santa Fe Trail, Mormon Trail, California Trail, Chisholm Trail, Wilderness Road
(event of the Indian Wars): Trail of Tears, Battle of the Little Bighorn=Little Bighorn, Wounded Knee Massacre=Wounded Knee, Sand Creek Massacre, Battle of Tippecanoe, King Philip's War
(Reconstruction group): Radical Republicans, carpetbaggers, scalawags, freedmen, Redeemers, Ku Klux Klan=KKK
(US labor conflict): Haymarket affair=Haymarket Riot, Homestead Strike, Pullman Strike, Great Railroad Strike, Ludlow Massacre
(US law of the industrial era): Chinese Exclusion Act, Dawes Act, Pendleton Act, Interstate Commerce Act, Pure Food and Drug Act, Federal Reserve Act, Espionage Act, Volstead Act
(famous American address): Gettysburg Address, Farewell Address, Fourteen Points, Four Freedoms speech, I Have a Dream, Cross of Gold speech
(Vietnam War event): Gulf of Tonkin incident, Tet Offensive, My Lai massacre, Battle of Dien Bien Phu, fall of Saigon, Kent State shootings
(interwar plan): Dawes Plan, Young Plan, Four-Year Plan
(territory of an interwar crisis): Rhineland, Sudetenland, Ruhr, Saar, Danzig, Manchuria, Abyssinia
genocide: Holocaust=Shoah, Armenian genocide, Rwandan genocide, Cambodian genocide, Bosnian genocide
massacre: Peterloo Massacre, Amritsar Massacre, Sharpeville massacre, Nanjing Massacre, Bloody Sunday, St. Bartholomew's Day Massacre
(Indian independence campaign): Non-Cooperation Movement, Salt March, Quit India Movement, Swadeshi movement
(form of colonial rule): direct rule, indirect rule, settler colonialism, sphere of influence
(guerrilla or liberation force): Viet Cong, Viet Minh, Khmer Rouge, Sandinistas, Contras, mujahideen, FLN, PLO
(recent upheaval): Arab Spring, Velvet Revolution, Orange Revolution, Tiananmen Square protests, fall of the Berlin Wall
(archaeological culture): Natufian culture, Linear Pottery culture, Corded Ware culture, Bell Beaker culture, Yamnaya culture, Hallstatt culture, La Tène culture, Yangshao culture, Jomon culture
(North American prehistoric culture): Clovis culture, Adena culture, Hopewell culture, Mississippian culture, Ancestral Puebloans=Anasazi, Hohokam
(wonder of the ancient world): Great Pyramid of Giza, Hanging Gardens of Babylon, Temple of Artemis, Statue of Zeus, Mausoleum at Halicarnassus, Colossus of Rhodes, Lighthouse of Alexandria
(historic coin): denarius, drachma, solidus, ducat, florin, shilling, livre, dirham
(historic fortification): Hadrian's Wall, Antonine Wall, Great Wall of China, Offa's Dyke, Maginot Line, Hindenburg Line, Atlantic Wall, Berlin Wall
(historic soldier): hoplite, legionary, knight, archer, samurai, janissary, musketeer, mercenary
(crusader state): Kingdom of Jerusalem, Principality of Antioch, County of Edessa, County of Tripoli
(Korean state of the past): Goguryeo, Baekje, Silla, Goryeo, Joseon
(Southeast Asian state of the past): Srivijaya, Majapahit, Khmer Empire, Ayutthaya, Champa, Malacca Sultanate, Pagan Kingdom
(Persian dynasty): Achaemenids, Parthians=Arsacids, Sasanians=Sassanids, Safavids, Qajars, Pahlavi dynasty
(Japanese shogunate): Kamakura shogunate, Ashikaga shogunate, Tokugawa shogunate
(state of eastern Europe in the past): Kievan Rus=Kyivan Rus, Muscovy, Polish-Lithuanian Commonwealth, Novgorod Republic, Crimean Khanate, Great Moravia
naval battle: Battle of Salamis, Battle of Lepanto, Battle of Trafalgar, Battle of Tsushima, Battle of Jutland, Battle of the Coral Sea, Battle of Midway, Battle of Leyte Gulf
(early modern battle): Battle of Blenheim, Battle of the Boyne, Battle of Culloden, Battle of Plassey, Battle of Poltava, Battle of Mohács, Battle of Lützen, Battle of Flodden
(imperial official): viceroy, governor, satrap, vizier, proconsul, intendant, sheriff
(colonial newcomer): explorer, missionary, merchant, settler, soldier, conquistador
(immigrant group in America): Irish, Germans, Italians, Chinese, Poles, Scandinavians, Mexicans, Japanese
(wartime home measure): conscription=draft, rationing, evacuation, censorship, propaganda, internment, blackout
(Second World War force): Wehrmacht, Red Army, Royal Air Force=RAF, Royal Navy, British Expeditionary Force=BEF, Free French, Imperial Japanese Navy
(school of historiography): Annales school, Marxist historiography, Whig history, microhistory, postcolonial history, cliometrics
(auxiliary science of history): archaeology, numismatics, paleography=palaeography, epigraphy, genealogy, heraldry
calendar: Julian calendar, Gregorian calendar, Islamic calendar, Hebrew calendar, Chinese calendar, Maya calendar
(kind of historical event): war, revolution, rebellion=revolt=uprising=insurrection, coup=coup d'état, reform, famine, epidemic, economic depression, coronation, assassination, strike, election, massacre
(military action): battle, siege, invasion, blockade, retreat, surrender, armistice=ceasefire=truce, mobilization=mobilisation, occupation, bombing, raid, ambush
war: world war, civil war, religious war, war of independence, colonial war, proxy war
world war: World War I=First World War=Great War, World War II=Second World War
(holder of power): king, queen, emperor, pope, duke, prince, bishop, sultan, tsar=czar, president, prime minister, consul, governor, pharaoh, caliph, emir, chieftain=chief, shogun, khan
(social group of the past): noble=aristocrat=nobleman, peasant, artisan=craftsman, merchant=trader, priest, slave=enslaved person, soldier, scribe, sailor, laborer=labourer, servant, scholar, apprentice
(person on the land): landowner=landlord, tenant farmer, sharecropper, serf, overseer, yeoman
(political entity): kingdom, empire, city-state=polis, republic, colony, province, caliphate, principality, duchy, confederation
(armed force): army, navy=fleet, air force, militia, marines
militia: National Guard, minutemen
(historical penalty): execution=capital punishment=death penalty, exile=banishment, torture, excommunication, confiscation, imprisonment, flogging, forced labor=forced labour
(official pronouncement): edict=decree, proclamation, charter, papal bull, treaty, manifesto
(long-term development): industrialization=industrialisation, colonization=colonisation, urbanization=urbanisation, Christianization, secularization, democratization, globalization=globalisation, decolonization=decolonisation, centralization, mechanization=mechanisation, westward expansion
(phase of a state): founding, expansion, golden age, decline, partition, collapse=fall, reunification
(livelihood of the past): farming, herding, hunting, fishing, trade=commerce, mining, weaving, raiding
trade=commerce: slave trade, fur trade, spice trade, silk trade, opium trade, grain trade
(historic structure): fortress=fort, temple, palace, church, monastery, city wall, tomb, aqueduct, pyramid, harbor, marketplace, mosque
(instrument of rule): censorship, propaganda, terror, secret police, bureaucracy, standing army, patronage, taxation
(burden on subjects): tax, tribute, tithe, conscription=draft, rent, labor service=corvée
(consequence of war): reparations, annexation, displacement, occupation, famine, inflation, disarmament
(military equipment): sword, spear, bow, shield, helmet, armor=armour, musket, rifle, cannon, chariot, tank, machine gun, bomb, revolver
(traded commodity): silk, spice, gold, silver, salt, sugar, cotton, tobacco, tea, ivory, fur, grain, wine, timber, porcelain, wool, incense
(people of the past): Romans, Greeks, Persians, Egyptians, Arabs, Celts, Slavs, Huns, Vikings, Mongols, Phoenicians, Ottomans, Aztecs, Franks, Saxons
(Bronze Age power): Hittite Empire=Hittites, Mitanni, Assyria, Babylonia, Elam, Sea Peoples, Mycenaeans
(ancient Near Eastern city): Susa, Babylon, Ur, Uruk, Nineveh, Persepolis, Hattusa
(citizens of a polis): Athenians, Spartans, Thebans, Corinthians
(political camp): Nazi, communist, social democrat, liberal, conservative, monarchist=royalist, anarchist
fascist: Nazi
communist: Bolshevik, Maoist
(newcomer in an age of expansion): explorer, missionary, merchant, settler=colonist, pirate, soldier, convict
(era notation): BCE=BC, CE=AD
(northern European period): Viking Age, Migration Period, Iron Age, Bronze Age
immigrant: Irish immigrant, German immigrant, Chinese immigrant, Italian immigrant, Mexican immigrant
(cause of a reform movement): abolition=abolitionism, temperance, women's suffrage, prison reform, civil service reform, land reform
(material remains): pottery, coin, inscription, tool, weapon, jewelry=jewellery, burial, shipwreck, textile
`;
