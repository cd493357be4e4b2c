import type { SubjectTaxonomy } from '../Taxonomy';

export const GEOGRAPHY: SubjectTaxonomy = `
continent: Africa, Asia, Europe, North America, South America, Antarctica, Oceania
ocean: Pacific Ocean=Pacific, Atlantic Ocean=Atlantic, Indian Ocean, Arctic Ocean, Southern Ocean=Antarctic Ocean
sea: Mediterranean Sea=Mediterranean, Black Sea, Red Sea, North Sea, Baltic Sea, Caribbean Sea, Caspian Sea, Arabian Sea, South China Sea, East China Sea, Irish Sea, Bering Sea, Yellow Sea, Sea of Japan
(sea of the Mediterranean): Aegean Sea=Aegean, Adriatic Sea=Adriatic, Ionian Sea, Tyrrhenian Sea
(gulf or bay): Gulf of Mexico, Persian Gulf, Bay of Bengal, Hudson Bay, Bay of Biscay, Gulf of Guinea, Gulf of Aden, Chesapeake Bay
strait: Strait of Gibraltar, Bosporus=Bosphorus, Dardanelles=Hellespont, Bering Strait, Strait of Hormuz, Strait of Malacca, English Channel, Strait of Magellan
canal: Suez Canal, Panama Canal, Erie Canal, Kiel Canal, Grand Canal
river: Nile=Nile River=River Nile, Amazon River, Mississippi River, Yangtze=Yangtze River, Yellow River=Huang He, Ganges=Ganges River=Ganga, Indus=Indus River, Mekong=Mekong River, Congo River, Niger River, Tigris=Tigris River, Euphrates=Euphrates River, Zambezi, Brahmaputra, Jordan River
European river: Rhine=Rhine River, Danube=Danube River, Volga, Seine, Loire, Elbe, Rhône=Rhone, Po, Tiber, Dnieper=Dnipro, Vistula, Oder, Thames=River Thames
British river: Thames=River Thames, Severn=River Severn, Trent=River Trent, Tees=River Tees, Clyde=River Clyde, Mersey=River Mersey, Tyne=River Tyne
North American river: Mississippi River, Missouri River, Ohio River, Colorado River, Rio Grande, Columbia River, Hudson River, St. Lawrence River=Saint Lawrence River, Potomac River=Potomac, Delaware River, Yukon River
lake: Lake Superior, Lake Michigan, Lake Huron, Lake Erie, Lake Ontario, Lake Victoria, Lake Baikal, Lake Tanganyika, Lake Chad, Lake Titicaca, Aral Sea, Dead Sea, Great Salt Lake
mountain range: Himalayas=Himalaya, Andes, Alps, Rocky Mountains=Rockies, Appalachian Mountains=Appalachians, Ural Mountains=Urals, Pyrenees, Atlas Mountains, Carpathian Mountains=Carpathians, Caucasus Mountains, Sierra Nevada, Cascade Range=Cascades, Apennines, Hindu Kush, Zagros Mountains
mountain: Mount Everest=Everest, K2, Kilimanjaro=Mount Kilimanjaro, Mont Blanc, Denali=Mount McKinley, Aconcagua, Mount Elbrus, Matterhorn, Ben Nevis, Snowdon
(British upland): Pennines, Lake District, Snowdonia, Scottish Highlands, Peak District, Dartmoor, Cairngorms
desert: Sahara=Sahara Desert, Gobi=Gobi Desert, Kalahari=Kalahari Desert, Atacama=Atacama Desert, Mojave=Mojave Desert, Namib=Namib Desert, Arabian Desert, Thar Desert, Sonoran Desert
peninsula: Iberian Peninsula=Iberia, Arabian Peninsula, Balkan Peninsula=Balkans, Anatolia=Asia Minor, Korean Peninsula, Yucatán Peninsula=Yucatan Peninsula, Sinai Peninsula=Sinai, Crimea, Malay Peninsula, Italian Peninsula
island: Greenland, New Guinea, Borneo, Madagascar, Sumatra, Java, Honshu, Tasmania, Hispaniola, Newfoundland, Sicily, Sardinia, Corsica, Crete, Cyprus
archipelago: Galápagos Islands=Galapagos Islands, Canary Islands, Azores, Hawaiian Islands, Falkland Islands, British Isles, Aleutian Islands, West Indies
(world region): Middle East, North Africa, sub-Saharan Africa, Latin America, Western Europe, Eastern Europe, Central Asia, South Asia, East Asia, Southeast Asia=South-East Asia
(African region): North Africa, West Africa, East Africa, Central Africa, Southern Africa
(European region): Western Europe, Eastern Europe, Northern Europe, Southern Europe, Central Europe
(American region): North America, Central America, South America, Caribbean
(Pacific region): Polynesia, Melanesia, Micronesia, Australasia
(US region): New England, Midwest, Deep South, Great Plains, Pacific Northwest, Southwest, Mid-Atlantic
European country: United Kingdom=UK=Britain=Great Britain, France, Germany, Italy, Spain, Portugal, Netherlands=Holland, Belgium, Luxembourg, Switzerland, Austria, Ireland, Denmark, Norway, Sweden, Finland, Iceland, Greece, Poland, Russia=Russian Federation, Malta, Cyprus
European country: Poland, Czech Republic=Czechia, Slovakia, Hungary, Romania, Bulgaria, Ukraine, Belarus, Moldova, Lithuania, Latvia, Estonia, Serbia, Croatia, Slovenia, Bosnia and Herzegovina=Bosnia, Albania, North Macedonia, Montenegro, Kosovo
(nation of the United Kingdom): England, Scotland, Wales, Northern Ireland
(early modern European state): England, France, Spain, Portugal, Scotland, Netherlands, Sweden, Prussia, Austria, Russia
Asian country: China, Japan, India, Pakistan, Bangladesh, Sri Lanka=Ceylon, Nepal, Bhutan, Afghanistan, Mongolia, North Korea, South Korea, Taiwan, Vietnam, Thailand=Siam, Cambodia, Laos, Myanmar=Burma, Malaysia, Singapore, Indonesia, Philippines
Asian country: Kazakhstan, Uzbekistan, Turkmenistan, Kyrgyzstan, Tajikistan, Armenia, Azerbaijan
Middle Eastern country: Iran=Persia, Iraq, Saudi Arabia, Israel, Jordan, Lebanon, Syria, Turkey=Türkiye, Egypt, Yemen, Oman, Kuwait, Qatar, Bahrain, United Arab Emirates=UAE
African country: Egypt, Libya, Tunisia, Algeria, Morocco, Sudan, South Sudan, Ethiopia, Eritrea, Somalia, Kenya, Uganda, Tanzania, Rwanda, Burundi, Nigeria, Ghana, Senegal, Mali, Niger, Chad, Cameroon, Liberia, Sierra Leone, Ivory Coast=Côte d'Ivoire, Democratic Republic of the Congo=DRC=Zaire, Angola, Zambia, Zimbabwe, Mozambique, Malawi, Botswana, Namibia, South Africa, Madagascar
South American country: Brazil, Argentina, Chile, Peru, Colombia, Venezuela, Ecuador, Bolivia, Paraguay, Uruguay, Guyana, Suriname
North American country: United States=USA=US=U.S.=United States of America, Canada, Mexico, Guatemala, Honduras, El Salvador, Nicaragua, Costa Rica, Panama, Belize, Cuba, Haiti, Dominican Republic, Jamaica, Barbados, Bahamas, Trinidad and Tobago
Oceanian country: Australia, New Zealand, Papua New Guinea, Fiji, Samoa, Tonga, Solomon Islands, Vanuatu, Tuvalu, Kiribati
country: United States, China, Japan, Germany, United Kingdom, France, India, Italy, Brazil, Canada, Russia, Australia, Mexico, South Korea, Indonesia, South Africa
US state: Massachusetts, Connecticut, Rhode Island, New Hampshire, Vermont, Maine, New York, New Jersey, Pennsylvania, Delaware, Maryland, Virginia, West Virginia, North Carolina, South Carolina, Georgia, Florida, Alabama, Mississippi, Louisiana, Tennessee, Kentucky, Arkansas, Texas, Missouri, Ohio, Illinois, California
US state: Ohio, Indiana, Illinois, Michigan, Wisconsin, Minnesota, Iowa, Missouri, Kansas, Nebraska, North Dakota, South Dakota, Oklahoma, Texas, Colorado, Wyoming, Montana, Idaho, Utah, Nevada, Arizona, New Mexico, California, Oregon, Alaska, Hawaii
US territory: Puerto Rico, Guam, American Samoa, Northern Mariana Islands, U.S. Virgin Islands
Canadian province: Ontario, Quebec, British Columbia, Alberta, Manitoba, Saskatchewan, Nova Scotia, New Brunswick, Newfoundland and Labrador, Prince Edward Island
Australian state: New South Wales, Queensland, South Australia, Western Australia, Tasmania
English county: Yorkshire, Lancashire, Kent, Essex, Cornwall, Devon, Dorset, Norfolk, Suffolk, Sussex, Hampshire, Cumbria, Somerset, Northumberland
Indian state: Punjab, Gujarat, Maharashtra, Kerala, Tamil Nadu, Uttar Pradesh, Rajasthan, West Bengal, Bihar, Assam
(historic European region): Normandy, Brittany, Burgundy, Aquitaine, Flanders, Alsace, Bavaria, Saxony, Bohemia, Silesia, Rhineland, Catalonia, Tuscany, Lombardy, Anjou
US city: New York City, Los Angeles, Chicago, Boston, Philadelphia, San Francisco, Houston, Detroit, New Orleans, Atlanta, Seattle, Miami, Baltimore, St. Louis, Pittsburgh, Dallas, Denver, Charleston, Cleveland, Richmond
British city: London, Birmingham, Manchester, Liverpool, Leeds, Sheffield, Bristol, Newcastle, Glasgow, Edinburgh, Cardiff, Belfast, York, Oxford, Cambridge, Nottingham, Canterbury
European city: London, Paris, Berlin, Rome, Madrid, Vienna, Moscow, Amsterdam, Brussels, Lisbon, Athens, Prague, Warsaw, Budapest, Stockholm, Copenhagen, Oslo, Helsinki, Dublin, Geneva, Zurich=Zürich, Saint Petersburg=St. Petersburg=St Petersburg=Petrograd=Leningrad, Kyiv=Kiev, Barcelona, Belgrade, Sarajevo, The Hague
Italian city: Rome, Florence, Venice, Milan, Naples, Genoa, Turin, Pisa, Bologna, Padua, Siena
German city: Berlin, Munich, Hamburg, Cologne, Frankfurt, Dresden, Leipzig, Nuremberg, Bonn, Weimar
French city: Paris, Lyon, Marseille, Bordeaux, Toulouse, Strasbourg, Orléans, Rouen, Calais, Avignon
Asian city: Tokyo, Beijing=Peking, Shanghai, Hong Kong, Seoul, Delhi, Mumbai=Bombay, Kolkata=Calcutta, Bangkok, Jakarta, Manila, Dhaka, Karachi, Hanoi, Ho Chi Minh City=Saigon, Nanjing=Nanking, Guangzhou
Japanese city: Tokyo, Kyoto, Osaka, Hiroshima, Nagasaki, Yokohama, Kobe
Middle Eastern city: Jerusalem, Baghdad, Damascus, Cairo, Mecca, Medina, Tehran, Istanbul=Constantinople, Beirut, Dubai, Riyadh, Alexandria, Antioch
African city: Cairo, Lagos, Nairobi, Johannesburg, Cape Town, Kinshasa, Addis Ababa, Accra, Algiers, Dakar, Timbuktu, Khartoum
Latin American city: Mexico City, São Paulo=Sao Paulo, Rio de Janeiro, Buenos Aires, Lima, Bogotá, Santiago, Caracas, Havana, Brasília
Canadian city: Toronto, Montreal, Vancouver, Ottawa, Calgary, Quebec City
Australian city: Sydney, Melbourne, Brisbane, Perth, Adelaide, Canberra
national park: Yellowstone, Yosemite, Grand Canyon, Everglades, Serengeti, Banff
(reference line on the globe): equator=Equator, Tropic of Cancer, Tropic of Capricorn, Arctic Circle, Antarctic Circle, prime meridian=Prime Meridian=Greenwich meridian, International Date Line
hemisphere: Northern Hemisphere, Southern Hemisphere, Eastern Hemisphere, Western Hemisphere
(pole of the Earth): North Pole, South Pole
(geographic coordinate): latitude, longitude, altitude=elevation
map: topographic map, political map, choropleth map, dot map, cartogram, weather map, geologic map=geological map
(map element): scale, legend, compass rose, grid, contour line
map projection: Mercator projection, Robinson projection, Peters projection=Gall-Peters projection, conic projection, azimuthal projection
(geospatial technology): geographic information system=GIS, Global Positioning System=GPS, remote sensing, surveying
region: formal region, functional region, vernacular region=perceptual region
(branch of geography): physical geography, human geography, cartography
landform: mountain, hill, valley, plain, plateau, canyon, basin, peninsula, island, isthmus
body of water: ocean, sea, lake, river, bay, strait, lagoon, reservoir, pond
(land cover): forest=woodland, grassland, desert, wetland, cropland, tundra, scrubland
grassland: prairie, steppe, savanna=savannah, pampas, veld
(rainforest layer): emergent layer, canopy, understory=understorey, forest floor, shrub layer
settlement: hamlet, village, town, city, conurbation, megalopolis
(settlement pattern): nucleated settlement, dispersed settlement, linear settlement
(kind of area): urban area, rural area, suburb
(urban zone): central business district=CBD, inner city, suburb, rural-urban fringe, green belt=greenbelt
(building site): brownfield site, greenfield site
(urban process): urbanization=urbanisation, suburbanization=suburbanisation, counterurbanization=counter-urbanisation=counterurbanisation, gentrification, deindustrialization=deindustrialisation, regeneration=urban renewal
(urban model): concentric zone model=Burgess model, sector model=Hoyt model, multiple nuclei model, central place theory
(urban problem): traffic congestion=congestion, overcrowding, air pollution, crime, homelessness, unemployment, urban sprawl
(land use): housing, industry, agriculture, recreation, retail, forestry
(demographic measure): birth rate=crude birth rate, death rate=crude death rate, fertility rate=total fertility rate, infant mortality rate=infant mortality, life expectancy, population density, dependency ratio, net migration, natural increase, sex ratio
(component of population change): fertility, mortality, migration
migration: immigration, emigration, internal migration
migration: forced migration, voluntary migration
migrant: refugee, asylum seeker, economic migrant, internally displaced person
(migration factor): push factor, pull factor, intervening obstacle
(development indicator): Human Development Index=HDI, gross national income=GNI, literacy rate, life expectancy, infant mortality rate, Gini coefficient
(country by development): developed country=high-income country=HIC=MEDC, developing country=low-income country=LIC=LEDC, newly industrialized country=newly industrialised country=newly emerging economy=NEE
(world-system zone): core, periphery, semi-periphery=semiperiphery
(development strategy): foreign aid, fair trade=fairtrade, debt relief, microfinance, foreign direct investment, tourism, intermediate technology
aid: bilateral aid, multilateral aid, emergency aid, tied aid
(resource security): food security, water security, energy security
tourism: ecotourism, mass tourism, cultural tourism, adventure tourism
cultural diffusion: relocation diffusion, contagious diffusion, hierarchical diffusion, stimulus diffusion
administrative division: province, county, district, municipality, parish, canton, prefecture
(compass direction): north, south, east, west
(ancient region): Mesopotamia, Anatolia=Asia Minor, Levant, Nubia, Gaul, Thrace, Macedonia, Bactria, Arabia
(Asian region): Siberia, Manchuria, Tibet, Kashmir, Bengal, Punjab, Xinjiang, Deccan, Indochina
(African subregion): Sahel, Maghreb, Horn of Africa, Congo Basin, Great Rift Valley, Nile Delta
(European subregion): Scandinavia, Balkans, Iberia, Low Countries, Baltic states, British Isles, Caucasus
(South American region): Amazon Basin=Amazonia, Patagonia, Pampas, Gran Chaco, Altiplano, Pantanal, Llanos
(North American physical region): Great Plains, Canadian Shield, Great Basin, Colorado Plateau, Coastal Plain, Piedmont, Central Valley
(US belt): Rust Belt, Sun Belt=Sunbelt, Corn Belt, Bible Belt, Cotton Belt
(English region): East Anglia, West Midlands, East Midlands, South East England, South West England, North East England, North West England, Greater London
(contested territory): West Bank, Gaza Strip=Gaza, Golan Heights, Kashmir, Western Sahara, Crimea, Nagorno-Karabakh
plateau: Tibetan Plateau, Deccan Plateau, Colorado Plateau, Iranian Plateau, Anatolian Plateau, Ethiopian Highlands
plain: North European Plain, Indo-Gangetic Plain, North China Plain, West Siberian Plain, Great Plains
cape: Cape of Good Hope, Cape Horn, Cape Cod, Cape Canaveral, Cape Agulhas
waterfall: Niagara Falls, Victoria Falls, Angel Falls, Iguazu Falls
ocean trench: Mariana Trench, Tonga Trench, Puerto Rico Trench, Peru-Chile Trench, Java Trench
(Japanese main island): Honshu, Hokkaido, Kyushu, Shikoku
(Indonesian island): Java, Sumatra, Sulawesi, Bali, Borneo, Timor
(Caribbean island): Cuba, Hispaniola, Jamaica, Puerto Rico, Barbados, Trinidad, Martinique, Guadeloupe
(British island): Isle of Wight, Isle of Man, Orkney, Shetland, Hebrides, Anglesey, Jersey, Guernsey
(Pacific island): Tahiti, Easter Island=Rapa Nui, Guam, Okinawa, Oahu, New Caledonia
(Mediterranean island): Sicily, Sardinia, Corsica, Crete, Cyprus, Rhodes, Malta, Mallorca=Majorca
river: Orinoco, Paraná, Ob, Yenisei, Lena, Amur, Irrawaddy, Murray River, Limpopo, Mackenzie River, Amu Darya
Chinese province: Sichuan, Guangdong, Yunnan, Shandong, Hunan, Henan, Fujian, Jiangsu, Hubei, Shaanxi
Chinese city: Beijing, Shanghai, Guangzhou, Shenzhen, Nanjing, Xi'an=Chang'an, Wuhan, Chongqing, Hangzhou, Luoyang
Indian city: Delhi, Mumbai, Kolkata, Chennai=Madras, Bangalore=Bengaluru, Hyderabad, Agra, Varanasi, Amritsar
Spanish city: Madrid, Barcelona, Seville, Valencia, Granada, Córdoba=Cordoba, Toledo, Bilbao
Russian city: Moscow, Saint Petersburg, Volgograd=Stalingrad, Novgorod, Vladivostok, Kazan, Smolensk
(Low Countries city): Amsterdam, Rotterdam, Antwerp, Bruges, Ghent, Brussels, Utrecht, Leiden
(New York borough): Manhattan, Brooklyn, Queens, Bronx, Staten Island
European country: Monaco, Andorra, Liechtenstein, San Marino, Vatican City
African country: Burkina Faso, Benin, Togo, Guinea, Gambia, Mauritania, Gabon, Central African Republic, Djibouti, Lesotho, Eswatini=Swaziland, Mauritius
(former colony name): Rhodesia, Gold Coast, Belgian Congo, French Indochina, Dutch East Indies, Cape Colony, Saint-Domingue, Tanganyika
(theme of geography): location, place, region, movement, human-environment interaction
location: absolute location, relative location
(aspect of a settlement's position): site, situation, function
population density: arithmetic density, physiological density, agricultural density
(state shape): compact state, elongated state, fragmented state, perforated state, prorupted state
boundary: antecedent boundary, subsequent boundary, superimposed boundary, relict boundary
(detached territory): enclave, exclave
(industrial location factor): raw materials, labor=labour, market, transport, energy, government policy
(stage of Rostow's model): traditional society, preconditions for take-off, take-off=takeoff, drive to maturity, high mass consumption
(pillar of sustainability): environmental sustainability, economic sustainability, social sustainability
housing: detached house, semi-detached house, terraced house, apartment, bungalow
(water use): irrigation, domestic use, industrial use, power generation, navigation, recreation
water scarcity: physical water scarcity, economic water scarcity
(climate zone): tropics, subtropics, temperate zone, polar region
(relief class): upland=highland, lowland
US city: Cincinnati, Milwaukee, Minneapolis, Kansas City, Indianapolis, Phoenix, Las Vegas, San Diego, Portland, Salt Lake City, San Antonio, Austin
(city of the American South): Atlanta, Charleston, Savannah, Richmond, Nashville, Memphis, Montgomery, Selma, Little Rock, New Orleans
British city: Southampton, Portsmouth, Plymouth, Norwich, Coventry, Leicester, Bradford, Hull, Aberdeen, Dundee, Swansea, Exeter, Winchester, Durham
European city: Bucharest, Sofia, Zagreb, Bratislava, Ljubljana, Vilnius, Riga, Tallinn, Minsk, Reykjavik=Reykjavík, Kraków=Krakow, Thessaloniki, Porto, Basel
Asian city: Kuala Lumpur, Taipei, Pyongyang, Phnom Penh, Yangon=Rangoon, Kathmandu, Colombo, Islamabad, Lahore, Kabul, Tashkent, Samarkand, Ulaanbaatar
African city: Casablanca, Tunis, Tripoli, Abuja, Abidjan, Dar es Salaam, Kampala, Kigali, Luanda, Harare, Pretoria, Durban, Mombasa, Mogadishu
Latin American city: Quito, La Paz, Montevideo, Asunción, Medellín, Curitiba, Manaus, Guadalajara, Managua, Panama City, Santo Domingo, Port-au-Prince
(German state): Bavaria, Saxony, Hesse, Thuringia, Brandenburg, Baden-Württemberg, North Rhine-Westphalia, Lower Saxony, Schleswig-Holstein
(Spanish region): Andalusia, Catalonia, Basque Country, Galicia, Aragon, Asturias, Extremadura, Navarre
(Italian region): Lombardy, Piedmont, Tuscany, Veneto, Lazio, Campania, Calabria, Apulia, Umbria
(Irish province): Ulster, Leinster, Munster, Connacht
(Canadian territory): Yukon, Northwest Territories, Nunavut
(Asian mountain range): Karakoram, Pamirs, Tian Shan, Altai Mountains, Kunlun Mountains, Western Ghats
(European lake): Lake Geneva, Lake Constance, Lake Garda, Lake Ladoga, Lake Balaton, Loch Ness, Windermere
(northern sea): Barents Sea, Norwegian Sea, Beaufort Sea, Kara Sea, White Sea, Labrador Sea, Sea of Okhotsk
(southern sea): Coral Sea, Tasman Sea, Ross Sea, Weddell Sea, Timor Sea, Java Sea
(natural feature): mountain range, plain, coast=coastline=shore, island, desert, valley, peninsula, plateau, delta, swamp, forest, cave, glacier, isthmus, cape
body of water: ocean, sea, lake, river, gulf, bay, strait, canal, lagoon, estuary, reservoir, fjord, inlet
(part of the world): Europe, Asia, Africa, North America, South America, Australia, Antarctica, Arctic, Caribbean, Central America
(great landmass): Eurasia, Americas=New World, Africa, Australia, Antarctica
country: United States=U.S.=US=USA=United States of America, United Kingdom=UK=Britain=Great Britain, France, Germany, Italy, Spain, Russia, China=People's Republic of China, Japan, India, Canada, Mexico, Brazil, Australia, Egypt, Turkey, Iran, Iraq, Israel, South Africa, Netherlands, Sweden, Poland, Greece, Portugal, Ireland, Switzerland, Nigeria, Indonesia, Taiwan=Republic of China
city: London, Paris, Rome, New York City, Berlin, Moscow, Vienna, Athens, Jerusalem, Istanbul=Constantinople, Beijing, Tokyo, Cairo, Chicago, Boston, Philadelphia, Los Angeles, Amsterdam, Venice, Florence, Geneva, Baghdad, Delhi, Toronto
river: Nile, Amazon, Mississippi=Mississippi River, Rhine, Danube, Thames, Ganges, Indus, Yangtze, Yellow River, Tigris, Euphrates, Congo River, Volga, Ohio River, Tennessee River, Missouri River
(ocean or sea): North Atlantic=North Atlantic Ocean, South Atlantic, Pacific Ocean, Indian Ocean, Arctic Ocean, Mediterranean Sea, Baltic Sea=Baltic, North Sea, Black Sea, Red Sea, Caribbean Sea
strait: Davis Strait, Denmark Strait, Bering Strait, Strait of Gibraltar, Drake Passage
archipelago=island group: Madeira, Azores, Canary Islands, Cape Verde, Bahamas, Falkland Islands, Faroe Islands
(North American region): Great Lakes, Great Plains, Mississippi River Valley=Mississippi Valley, Gulf Coast, New England, Pacific Northwest, Appalachia
(region of the Middle East): Palestine, Mesopotamia, Anatolia=Asia Minor, Arabia, Persia, Syria
(attribute of a country): capital, official language, population, area, currency, flag, national anthem, form of government
(population measure): population growth, birth rate, death rate, infant mortality, life expectancy, population density, age structure, net migration, literacy rate, fertility rate
infrastructure: road, railway=railroad, port=harbor=harbour, airport, canal, power grid, water supply, sewer, pipeline, bridge
road: highway=motorway, street, driveway, turnpike
(person by residence): immigrant, emigrant, native, nomad, tourist, commuter
(use of an area): agriculture=farming, fishing, mining, tourism, shipping, forestry, manufacturing, conservation, housing, recreation
unit of area: acre, hectare, square kilometer=square kilometre=km2, square mile, square meter=square metre
(people of a continent): Europeans, Africans, Asians, Americans, Australians
(group of countries): European countries, African countries, Asian countries, Latin American countries
(position relative to the sea): coast, interior=hinterland, open ocean
language: English, French, Spanish, German, Italian, Russian, Arabic, Chinese, Portuguese, Dutch, Latin, Greek, Japanese, Hindi, Hebrew, Sanskrit
`;
