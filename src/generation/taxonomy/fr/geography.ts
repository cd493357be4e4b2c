import type { SubjectTaxonomy } from '../Taxonomy';

export const GEOGRAPHY: SubjectTaxonomy = `
continent: Europe, Asie, Afrique, Amérique, Océanie, Antarctique
(grande région du monde): Amérique du Nord, Amérique latine, Europe de l'Ouest=Europe occidentale, Europe de l'Est=Europe orientale, Afrique du Nord, Afrique subsaharienne, Moyen-Orient, Asie centrale, Asie du Sud, Asie de l'Est=Asie orientale, Asie du Sud-Est, Océanie
(partie de l'Amérique): Amérique du Nord, Amérique centrale, Amérique du Sud, Caraïbes=Antilles
(région d'Afrique): Maghreb, Sahel, Afrique centrale, Afrique australe, Afrique de l'Est, Afrique de l'Ouest
(région d'Europe): Scandinavie, Balkans, péninsule Ibérique, îles Britanniques, Europe centrale, Benelux, Caucase
océan: océan Atlantique=Atlantique, océan Pacifique=Pacifique, océan Indien, océan Arctique, océan Austral
mer: Méditerranée=mer Méditerranée, mer du Nord, Manche, mer Baltique=Baltique, mer Noire, mer Rouge, mer Caspienne, mer des Caraïbes, mer de Chine, mer d'Aral, mer Morte
(mer du bassin méditerranéen): mer Égée, mer Adriatique=Adriatique, mer Ionienne, mer Tyrrhénienne
golfe: golfe Persique, golfe du Mexique, golfe de Guinée, golfe de Gascogne, golfe du Bengale, golfe d'Aden, golfe du Saint-Laurent, baie d'Hudson
(passage maritime): détroit de Gibraltar, détroit de Malacca, détroit d'Ormuz, Bosphore, Dardanelles, détroit de Béring, canal de Suez, canal de Panama, Bab-el-Mandeb
pays d'Europe=pays européen: France, Allemagne, Italie, Espagne, Portugal, Royaume-Uni=Grande-Bretagne, Irlande, Belgique, Pays-Bas, Luxembourg, Suisse, Autriche, Pologne, Tchéquie=République tchèque, Slovaquie, Hongrie, Roumanie, Bulgarie, Grèce, Suède, Norvège, Danemark, Finlande, Islande, Russie, Ukraine, Biélorussie, Serbie, Croatie, Slovénie, Albanie, Bosnie-Herzégovine, Estonie, Lettonie, Lituanie, Malte, Chypre
(nation du Royaume-Uni): Angleterre, Écosse, pays de Galles, Irlande du Nord
pays d'Asie: Chine, Japon, Inde, Corée du Sud, Corée du Nord, Indonésie, Viêt Nam=Vietnam, Thaïlande, Cambodge, Laos, Birmanie=Myanmar, Malaisie, Singapour, Philippines, Pakistan, Bangladesh, Afghanistan, Népal, Mongolie, Kazakhstan, Ouzbékistan, Taïwan, Sri Lanka
pays du Moyen-Orient: Turquie, Iran, Irak, Syrie, Liban, Israël, Jordanie, Arabie saoudite, Yémen, Koweït, Qatar, Émirats arabes unis, Égypte, Oman
pays d'Afrique=pays africain: Maroc, Algérie, Tunisie, Libye, Égypte, Sénégal, Mali, Niger, Tchad, Mauritanie, Côte d'Ivoire, Burkina Faso, Guinée, Bénin, Togo, Ghana, Nigeria, Cameroun, Gabon, République démocratique du Congo=RDC, Rwanda, Burundi, Soudan, Éthiopie, Somalie, Kenya, Tanzanie, Angola, Mozambique, Afrique du Sud, Madagascar
pays d'Amérique: États-Unis=USA, Canada, Mexique, Brésil, Argentine, Chili, Pérou, Colombie, Venezuela, Bolivie, Équateur, Uruguay, Paraguay, Cuba, Haïti, Guatemala, Panama, Nicaragua, Costa Rica
pays d'Océanie: Australie, Nouvelle-Zélande, Papouasie-Nouvelle-Guinée, Fidji, Vanuatu, Samoa
(grande puissance): États-Unis, Chine, Russie, Japon, Allemagne, France, Royaume-Uni, Inde, Brésil, Canada, Italie
ville française: Paris, Lyon, Marseille, Toulouse, Bordeaux, Lille, Nantes, Strasbourg, Nice, Montpellier, Rennes, Grenoble, Rouen, Reims, Le Havre, Dijon, Orléans, Tours, Nancy, Metz, Brest, Toulon, Caen, Avignon, Amiens, Poitiers, Clermont-Ferrand, Versailles, La Rochelle, Calais
ville belge: Bruxelles, Anvers, Gand, Liège, Charleroi, Namur, Bruges, Mons, Louvain, Tournai, Ostende
ville suisse: Genève, Zurich, Berne, Bâle, Lausanne, Lucerne, Neuchâtel, Fribourg, Lugano, Sion
ville canadienne: Montréal, Québec, Toronto, Ottawa, Vancouver, Calgary, Trois-Rivières, Sherbrooke, Gatineau, Halifax, Winnipeg, Edmonton
capitale européenne: Paris, Londres, Berlin, Rome, Madrid, Lisbonne, Bruxelles, Amsterdam, Vienne, Prague, Varsovie, Budapest, Athènes, Moscou, Stockholm, Copenhague, Oslo, Dublin, Kiev=Kyiv, Belgrade, Bucarest
ville italienne: Rome, Milan, Florence, Venise, Naples, Gênes, Turin, Bologne, Pise, Palerme, Ravenne, Padoue
ville allemande: Berlin, Munich, Hambourg, Francfort, Cologne, Bonn, Dresde, Leipzig, Nuremberg, Weimar, Aix-la-Chapelle, Mayence
ville espagnole: Madrid, Barcelone, Séville, Valence, Cordoue, Grenade, Tolède, Bilbao, Cadix
ville britannique: Londres, Manchester, Liverpool, Birmingham, Oxford, Cambridge, Édimbourg, Glasgow
ville américaine: New York, Washington, Los Angeles, Chicago, San Francisco, Boston, Philadelphie, Détroit, Miami, Houston, La Nouvelle-Orléans, Seattle
ville d'Asie: Tokyo, Pékin=Beijing, Shanghai, Hong Kong, Séoul, Bombay=Mumbai, Delhi, Calcutta, Bangkok, Jakarta, Singapour, Osaka, Kyoto, Hanoï, Saïgon
ville du Moyen-Orient: Jérusalem, Bagdad, Damas, Le Caire, Istanbul=Constantinople=Byzance, La Mecque, Médine, Téhéran, Beyrouth, Dubaï, Alexandrie, Antioche
ville d'Afrique: Alger, Tunis, Casablanca, Dakar, Abidjan, Lagos, Kinshasa, Nairobi, Johannesburg, Le Cap, Bamako, Tombouctou
ville d'Amérique latine: Mexico, São Paulo, Rio de Janeiro, Buenos Aires, Lima, Bogota, Santiago, Brasilia, La Havane
(région française actuelle): Île-de-France, Bretagne, Normandie, Occitanie, Nouvelle-Aquitaine, Grand Est, Hauts-de-France, Auvergne-Rhône-Alpes, Provence-Alpes-Côte d'Azur=PACA, Pays de la Loire, Centre-Val de Loire, Bourgogne-Franche-Comté, Corse
(province historique française): Alsace, Lorraine, Bourgogne, Champagne, Provence, Languedoc, Aquitaine, Bretagne, Normandie, Picardie, Auvergne, Anjou, Poitou, Savoie, Dauphiné, Flandre, Franche-Comté, Gascogne, Artois
(outre-mer français): Guadeloupe, Martinique, Guyane, La Réunion, Mayotte, Nouvelle-Calédonie, Polynésie française, Saint-Pierre-et-Miquelon, Wallis-et-Futuna
(région belge): Wallonie=Région wallonne, Flandre=Région flamande, Région de Bruxelles-Capitale
canton suisse: Vaud, Valais, Genève, Berne, Zurich, Tessin, Grisons, Fribourg, Neuchâtel, Jura, Uri, Schwytz, Argovie
province canadienne: Québec, Ontario, Colombie-Britannique, Alberta, Manitoba, Saskatchewan, Nouveau-Brunswick, Nouvelle-Écosse, Terre-Neuve-et-Labrador=Terre-Neuve, Île-du-Prince-Édouard
(région du Québec): Gaspésie, Abitibi-Témiscamingue, Côte-Nord, Estrie, Mauricie, Outaouais, Montérégie, Saguenay-Lac-Saint-Jean, Nunavik
État américain: Californie, Texas, Floride, Virginie, Louisiane, Alaska, Massachusetts, Pennsylvanie, Hawaï, Illinois
fleuve: Seine, Loire, Rhône, Garonne, Rhin, Meuse, Escaut, Danube, Volga, Elbe, Tamise, Pô, Tibre, Èbre, Oder, Dniepr
fleuve: Nil, Amazone, Mississippi, Saint-Laurent, Congo, Niger, Gange, Indus, Mékong, Yangzi=Yangtsé, fleuve Jaune=Huang He, Tigre, Euphrate, Jourdain, Colorado
rivière: Marne, Saône, Oise, Moselle, Allier, Durance, Isère, Dordogne, Sambre, Aar
lac: Léman=lac Léman, lac de Constance, lac Baïkal, lac Victoria, lac Tchad, lac Supérieur, lac Ontario, lac Érié, lac Huron, lac Michigan, lac Titicaca
chaîne de montagnes=massif montagneux: Alpes, Pyrénées, Jura, Vosges, Massif central, Ardennes=Ardenne, Massif armoricain, Carpates, Apennins, Oural, Caucase, Himalaya, Andes=cordillère des Andes, Rocheuses, Appalaches, Atlas
sommet: mont Blanc, Everest, Kilimandjaro, Aconcagua, Cervin, K2, Elbrouz, mont Rose
désert: Sahara, Gobi, Kalahari, Atacama, Namib, désert d'Arabie
île: Corse, Sicile, Sardaigne, Crète, Chypre, Malte, Groenland, Islande, Madagascar, Bornéo, Java, Sumatra, Cuba, Tahiti
(forme de relief): montagne, plaine, plateau, colline, vallée, bassin, dépression
(partie d'une montagne): sommet, versant, col, crête, piémont
versant: adret, ubac
(forme du littoral): cap, baie, golfe, presqu'île=péninsule, falaise, plage, estuaire, delta, lagune, isthme, détroit, archipel
(étendue ou cours d'eau): fleuve, rivière, lac, mer, océan, ruisseau, torrent, étang, canal
(partie d'un cours d'eau): source, embouchure, confluent, méandre, lit, rive=berge
(sens d'un cours d'eau): amont, aval
point cardinal: nord, sud, est, ouest
coordonnée géographique: latitude, longitude, altitude
(ligne imaginaire): équateur, tropique du Cancer, tropique du Capricorne, cercle polaire, méridien de Greenwich
(ligne du quadrillage terrestre): méridien, parallèle
hémisphère: hémisphère nord, hémisphère sud
(élément d'une carte): légende, échelle, titre, orientation, figuré
(représentation de l'espace): carte, croquis, schéma, plan, photographie aérienne, image satellite
(indicateur démographique): taux de natalité=natalité, taux de mortalité=mortalité, taux de fécondité=fécondité=indice de fécondité, espérance de vie, solde migratoire, accroissement naturel=solde naturel, densité de population
migration: immigration, émigration, exode rural, migration pendulaire
(personne en déplacement): réfugié, touriste, expatrié, nomade, travailleur saisonnier
(lieu habité): hameau, village, bourg, ville
(grand ensemble urbain): métropole, mégapole, mégalopole, conurbation
(partie d'une aire urbaine): centre-ville, banlieue, couronne périurbaine, quartier d'affaires=CBD, bidonville, zone industrielle
(dynamique territoriale): urbanisation, métropolisation, littoralisation, périurbanisation, gentrification=embourgeoisement, désindustrialisation, mondialisation, maritimisation
espace: espace urbain, espace rural, espace périurbain, espace littoral, espace montagnard
(paysage agraire): bocage, openfield, terrasse, polder, huerta
(pays selon le développement): pays développé=pays industrialisé, pays émergent, pays les moins avancés=PMA
(position dans un système spatial): centre, périphérie, interface, marge
(espace maritime): eaux territoriales=mer territoriale, zone économique exclusive=ZEE, haute mer, zone contiguë, eaux intérieures
tourisme: tourisme balnéaire, tourisme culturel, tourisme d'affaires, écotourisme, tourisme de montagne
port: Rotterdam, Anvers, Hambourg, Le Havre, Marseille, Shanghai, Singapour, Dunkerque
département: Ain, Aisne, Ardèche, Aveyron, Bouches-du-Rhône, Calvados, Cantal, Creuse, Finistère, Gard, Gironde, Haute-Garonne, Haute-Savoie, Hérault, Ille-et-Vilaine, Landes, Loire-Atlantique, Lozère, Morbihan, Pas-de-Calais, Puy-de-Dôme, Bas-Rhin, Haut-Rhin, Seine-Maritime, Seine-Saint-Denis, Hauts-de-Seine, Yvelines, Var, Vaucluse, Vendée
ville française: Angers, Le Mans, Limoges, Besançon, Mulhouse, Perpignan, Nîmes, Arles, Aix-en-Provence, Saint-Étienne, Troyes, Chartres, Bourges, Blois, Arras, Bayonne, Saint-Malo, Cherbourg, Annecy, Chambéry, Ajaccio, Narbonne, Carcassonne, Albi, Vichy, Sedan
(région naturelle française): Beauce, Brie, Sologne, Camargue, Causses, Cévennes, Morvan, Périgord, Limagne, Cotentin, Vercors
(grand bassin français): Bassin parisien, Bassin aquitain, sillon rhodanien, plaine d'Alsace
province belge: Hainaut, Brabant wallon, Brabant flamand, Limbourg, Flandre-Occidentale, Flandre-Orientale, province de Liège, province de Namur, province de Luxembourg, province d'Anvers
(grande région suisse): Jura, Plateau, Alpes, Préalpes
(région linguistique suisse): Suisse romande=Romandie, Suisse alémanique, Suisse italienne
territoire canadien: Yukon, Nunavut, Territoires du Nord-Ouest
(région physiographique du Canada): Bouclier canadien, basses-terres du Saint-Laurent, Appalaches, Prairies, Cordillère, archipel Arctique
(rivière du Québec): Saguenay, Richelieu, Saint-Maurice, rivière des Outaouais, Manicouagan, Chaudière, La Grande
(région d'Italie): Lombardie, Piémont, Toscane, Vénétie, Latium, Campanie, Calabre, Pouilles, Ligurie, Sicile, Ombrie
(région d'Espagne): Catalogne, Andalousie, Castille, Aragon, Galice, Navarre, Pays basque, Asturies
(région d'Allemagne): Bavière, Saxe, Rhénanie, Ruhr, Sarre, Brandebourg, Hesse, Thuringe, Bade-Wurtemberg, Westphalie
(région d'Europe centrale ou orientale): Bohême, Moravie, Silésie, Poméranie, Galicie, Transylvanie, Valachie, Crimée, Donbass, Sudètes, Tyrol, Dalmatie
(région de Grèce): Attique, Péloponnèse, Béotie, Thessalie, Épire, Thrace, Ionie, Laconie, Cyclades
(région d'Asie): Sibérie, Tibet, Xinjiang, Mandchourie, Cachemire, Bengale, Pendjab, Deccan, Kurdistan, Sichuan
(région des États-Unis): Nouvelle-Angleterre, Midwest, Sun Belt, Grandes Plaines, Silicon Valley, Rust Belt=Manufacturing Belt
(région d'Amérique du Sud): Amazonie, Patagonie, Pampa, Nordeste, Altiplano, Chaco, Cerrado
(territoire du Proche-Orient): Cisjordanie, bande de Gaza=Gaza, Golan, Sinaï, Néguev, Galilée
(partie de l'Océanie): Polynésie, Mélanésie, Micronésie
(région polaire): Arctique, Antarctique
(pays des Balkans): Serbie, Croatie, Bosnie-Herzégovine, Monténégro, Kosovo, Macédoine du Nord, Albanie, Bulgarie
(ancienne république soviétique): Ukraine, Biélorussie, Moldavie, Géorgie, Arménie, Azerbaïdjan, Kazakhstan, Kirghizistan, Tadjikistan, Turkménistan, Ouzbékistan
micro-État: Monaco, Andorre, Liechtenstein, Saint-Marin, Vatican
pays d'Afrique: Ouganda, Zambie, Zimbabwe, Botswana, Namibie, Malawi, Érythrée, Djibouti, Liberia, Sierra Leone, Gambie, Centrafrique=République centrafricaine, Comores, Maurice
pays d'Amérique: Honduras, Salvador, Belize, Jamaïque, République dominicaine, Bahamas, Suriname, Guyana, Trinité-et-Tobago
archipel: Baléares, Canaries, Açores, Galápagos, Maldives, Seychelles, Malouines, Kerguelen, Moluques, Marquises, Kouriles
(île du Japon): Honshu, Hokkaido, Kyushu, Shikoku, Okinawa
péninsule: péninsule Ibérique, péninsule Arabique, péninsule Balkanique, Yucatán, Kamtchatka, Jutland, Labrador
cap: cap de Bonne-Espérance, cap Horn, cap Nord, cap Bojador, cap Finisterre
fleuve: Ob, Ienisseï, Léna, Amour, Don, Vistule, Tage, Douro, Zambèze, Orénoque, Paraná, Rio Grande, Mackenzie, Brahmapoutre
(ville de Russie ou d'Ukraine): Moscou, Saint-Pétersbourg=Leningrad=Petrograd, Volgograd=Stalingrad, Vladivostok, Novossibirsk, Kazan, Odessa, Kharkiv, Sébastopol
ville chinoise: Pékin=Beijing, Shanghai, Canton=Guangzhou, Shenzhen, Nankin, Wuhan, Chongqing, Xi'an, Tianjin, Macao
(ville des Pays-Bas): Amsterdam, Rotterdam, La Haye, Utrecht, Maastricht, Leyde
(ville du Maghreb): Alger, Oran, Constantine, Tunis, Kairouan, Rabat, Fès, Marrakech, Tanger, Tripoli
(ville d'Océanie): Sydney, Melbourne, Canberra, Perth, Auckland, Wellington, Nouméa, Papeete
(quartier d'affaires): La Défense, City, Manhattan, Pudong, Shinjuku, Part-Dieu
(peuple): Touaregs, Peuls, Massaïs, Zoulous, Kurdes, Ouïghours, Tibétains, Roms, Samis, Aborigènes, Maoris, Kanaks
(habitation traditionnelle): yourte, igloo, tipi, case, chalet, isba, maison longue
habitat: habitat groupé, habitat dispersé
logement: maison individuelle=pavillon, appartement, résidence secondaire, logement social=HLM
(plan d'une ville): plan en damier=plan orthogonal, plan radioconcentrique, plan linéaire
(fonction urbaine): fonction résidentielle, fonction commerciale, fonction industrielle, fonction administrative, fonction culturelle
(espace productif): technopôle, zone industrialo-portuaire=ZIP, zone franche, pôle de compétitivité, district industriel, zone commerciale
(document d'urbanisme): plan local d'urbanisme=PLU, schéma de cohérence territoriale=SCoT, SRADDET, plan de prévention des risques=PPR
flux: flux de marchandises, flux de capitaux=flux financier, flux migratoire, flux d'informations, flux touristique
échelle: échelle locale, échelle régionale, échelle nationale, échelle continentale, échelle mondiale
frontière: frontière terrestre, frontière maritime, frontière aérienne
(évolution démographique): transition démographique, vieillissement, baby-boom, dépeuplement, explosion démographique
(politique de population): politique nataliste, politique antinataliste=politique malthusienne
projection cartographique: projection de Mercator, projection de Peters, projection de Lambert, projection polaire, projection de Robinson
carte: carte topographique, carte géologique, carte politique, carte routière, carte marine
figuré: figuré ponctuel, figuré linéaire, figuré de surface
(branche de la géographie): géographie physique, géographie humaine, cartographie
(exploitation agricole): latifundium, minifundium, plantation, ranch, kolkhoze, sovkhoze, kibboutz
(pays scandinave ou nordique): Suède, Norvège, Danemark, Finlande, Islande
pays du Maghreb: Maroc, Algérie, Tunisie, Libye, Mauritanie
(col alpin): Saint-Gothard, Simplon, Grand-Saint-Bernard, Brenner, Mont-Cenis, Galibier
(massif des Alpes): Vanoise, Écrins, Chartreuse, Vercors, Belledonne, Mercantour, Bauges, Queyras
(île du littoral français): Oléron, Ré, Noirmoutier, Belle-Île, Ouessant, Yeu, Porquerolles
(littoral français): Côte d'Azur, Côte d'Opale, Côte d'Argent, Côte d'Émeraude, Côte Vermeille
parc national: Yellowstone, Yosemite, Banff, Serengeti, Kruger, Vanoise, Cévennes, Port-Cros
(grand barrage): Assouan, Trois-Gorges, Itaipu, Hoover, Serre-Ponçon, Grande-Dixence, Manic-5
(mer bordière): mer de Barents, mer de Béring, mer du Japon, mer Jaune, mer d'Oman, mer d'Azov, mer de Corail, mer de Beaufort, mer d'Irlande
État américain: Ohio, Michigan, Caroline du Sud, Caroline du Nord, Alabama, Arizona, Nevada, Utah, Kansas, Oregon, Maryland, New Jersey
(ville de la région parisienne): Saint-Denis, Nanterre, Créteil, Boulogne-Billancourt, Cergy, Évry, Versailles, Marne-la-Vallée
(usage du sol): terre arable, pâturage, forêt, vigne, verger, friche, espace bâti
(vignoble français): Bordelais, Bourgogne, Champagne, Alsace, Beaujolais, Languedoc, Val de Loire
(usage de l'eau): usage agricole, usage industriel, usage domestique, usage récréatif
(acteur du territoire): État, collectivité territoriale, entreprise, habitant, association, Union européenne
(matière première échangée): pétrole, gaz naturel, charbon, minerai de fer, cuivre, bois, blé, terres rares, phosphate
pays=État: France, Allemagne, Royaume-Uni, Italie, Espagne, Russie, États-Unis, Chine, Japon, Inde, Brésil, Canada, Mexique, Australie, Égypte, Turquie, Iran, Algérie, Belgique, Suisse, Pays-Bas, Pologne, Grèce, Corée, Portugal, Autriche, Suède
ville: Paris, Londres, Rome, Berlin, Madrid, Vienne, Moscou, New York, Washington, Tokyo, Pékin, Le Caire=Caire, Rio de Janeiro=Rio, Bruxelles, Genève, Amsterdam, Athènes, Jérusalem, Istanbul, Venise, Florence, Strasbourg, Lyon, Marseille
(élément du paysage): montagne, plaine, plateau, vallée, colline, fleuve, lac, forêt, désert, île, littoral, glacier, marais
(direction): nord-est, nord-ouest, sud-est, sud-ouest
(équipement urbain): gare, hôpital, école, musée, bibliothèque, théâtre, stade, parc, marché, hôtel de ville, prison, université, aéroport, cimetière
(voie ou espace public): rue, avenue, boulevard, place, quai, pont, jardin, impasse
(activité d'un territoire): agriculture, industrie, tourisme, pêche, commerce, artisanat, transport, exploitation minière, sylviculture, finance
(unité de peuplement): hameau, village, bourg, ville moyenne, métropole, mégalopole
(évolution d'un territoire): urbanisation, industrialisation, exode rural, littoralisation, désindustrialisation, mondialisation, vieillissement, immigration, tertiarisation, gentrification
(caractéristique d'un pays): population, superficie, densité, capitale, langue officielle, monnaie, climat, relief, régime politique
(indicateur de développement): mortalité infantile, espérance de vie, taux d'alphabétisation, PIB par habitant, IDH, taux de fécondité, taux d'urbanisation, taux de pauvreté
(habitants d'un pays): Français, Britanniques, Allemands, Américains, Russes, Italiens, Espagnols, Chinois, Japonais, Portugais, Belges, Suisses, Turcs, Polonais, Autrichiens
Britanniques: Anglais, Écossais, Gallois
Européens: Français, Britanniques, Allemands, Italiens, Espagnols, Portugais
(habitants d'un continent): Européens, Africains, Asiatiques, Américains, Océaniens
(aire du monde): Proche-Orient, Afrique du Nord, Afrique subsaharienne, Amérique latine, Amérique du Nord, Europe occidentale, Europe de l'Est, Asie centrale, Asie du Sud-Est, Extrême-Orient, Océanie
(partie du monde connu): Ancien Monde, Nouveau Monde
(aire de civilisation): Occident, Orient
(vallée française): vallée du Rhône, vallée de la Loire, vallée de la Seine, vallée du Rhin, vallée de la Garonne
État américain: Wyoming, Montana, Idaho, Utah, Colorado, Nevada
(loisir de plein air): randonnée, ski, alpinisme, baignade, camping, pêche, chasse, plongée
fleuve: Nil, Amazone, Mississippi, Yangzi, Gange, Danube, Rhin, Rhône, Seine, Loire, Garonne, Volga, Congo, Niger, Euphrate, Tigre, Saint-Laurent, Mékong, Indus, Tamise
massif=chaîne de montagnes: Alpes, Pyrénées, Massif central, Jura, Vosges, Himalaya, Andes, Rocheuses, Caucase, Oural, Carpates, Atlas, Appalaches, Apennins
(étendue marine): Atlantique, Pacifique, océan Indien, océan Arctique, Méditerranée, mer du Nord, Manche, Baltique, mer Noire, mer Rouge, mer des Caraïbes, golfe Persique
Eurasie: Europe, Asie
(partie d'une ville): centre-ville, banlieue, faubourg, zone industrielle, quartier d'affaires, bidonville, port, lotissement
(problème urbain): congestion=embouteillage, pollution, étalement urbain, ségrégation, insécurité, bruit, pénurie de logements
(flux de la mondialisation): marchandises, capitaux, informations, migrants, touristes, services
(réseau d'une ville): métro, tramway, autobus, train de banlieue, autoroute, piste cyclable, funiculaire
(donnée de population): natalité, mortalité, fécondité, espérance de vie, solde migratoire, densité, nuptialité, âge médian
(motif de migration): travail, études, guerre, persécution, regroupement familial, famine, catastrophe naturelle
(contrainte naturelle): aridité, froid, altitude, pente, insularité, enclavement, humidité
(lieu visité): plage, station de ski, site archéologique, parc d'attractions, château, musée, parc national, station thermale
(hébergement): hôtel, camping, refuge, gîte, auberge, résidence secondaire
(couverture du sol): forêt, culture, prairie, vignoble, verger, friche, zone bâtie, zone humide
(opération d'aménagement): irrigation, drainage, défrichement, remembrement, reboisement, rénovation urbaine, poldérisation, électrification
`;
