import type { SubjectTaxonomy } from '../Taxonomy';

export const GEOGRAPHY: SubjectTaxonomy = `
Kontinent=Erdteil: Europa, Asien, Afrika, Nordamerika, Südamerika, Australien, Antarktis=Antarktika
Staat=Land: Deutschland=Bundesrepublik Deutschland, Österreich, Schweiz=Schweizerische Eidgenossenschaft, Frankreich, Italien, Spanien, Portugal, Großbritannien=Vereinigtes Königreich, Irland, Niederlande=Holland, Belgien, Luxemburg, Liechtenstein, Dänemark, Schweden, Norwegen, Finnland, Island, Polen, Tschechien=Tschechische Republik, Slowakei, Ungarn, Griechenland, Russland=Russische Föderation, Türkei, Malta, Zypern
Staat: Polen, Ukraine, Belarus=Weißrussland, Estland, Lettland, Litauen, Rumänien, Bulgarien, Serbien, Kroatien, Slowenien, Bosnien und Herzegowina, Montenegro, Albanien, Nordmazedonien, Kosovo, Moldau=Moldawien, Ungarn
Staat: China=Volksrepublik China, Japan, Indien, Pakistan, Bangladesch, Indonesien, Vietnam, Thailand, Südkorea, Nordkorea, Philippinen, Malaysia, Singapur, Myanmar=Birma, Nepal, Mongolei, Kasachstan, Usbekistan, Sri Lanka, Taiwan, Kambodscha
Staat: Iran=Persien, Irak, Syrien, Israel, Libanon, Jordanien, Saudi-Arabien, Jemen, Kuwait, Katar, Vereinigte Arabische Emirate, Afghanistan, Türkei, Ägypten, Georgien, Armenien, Aserbaidschan
Staat: Ägypten, Libyen, Tunesien, Algerien, Marokko, Sudan, Äthiopien, Somalia, Kenia, Tansania, Uganda, Ruanda, Nigeria, Ghana, Mali, Tschad, Senegal, Kamerun, Demokratische Republik Kongo, Angola, Namibia, Südafrika, Simbabwe, Mosambik, Madagaskar
Staat: USA=Vereinigte Staaten=Vereinigte Staaten von Amerika, Kanada, Mexiko, Brasilien, Argentinien, Chile, Peru, Bolivien, Kolumbien, Venezuela, Ecuador, Uruguay, Paraguay, Kuba, Haiti, Panama, Guatemala, Costa Rica, Nicaragua
Staat: USA, China, Russland, Japan, Deutschland, Frankreich, Großbritannien, Indien, Brasilien, Kanada, Australien, Neuseeland, Südafrika, Italien
(Landesteil der Britischen Inseln): England, Schottland, Wales, Nordirland
Bundesland: Baden-Württemberg, Bayern, Berlin, Brandenburg, Bremen, Hamburg, Hessen, Mecklenburg-Vorpommern, Niedersachsen, Nordrhein-Westfalen=NRW, Rheinland-Pfalz, Saarland, Sachsen, Sachsen-Anhalt, Schleswig-Holstein, Thüringen
Bundesland: Burgenland, Kärnten, Niederösterreich, Oberösterreich, Salzburg, Steiermark, Tirol, Vorarlberg, Wien
Kanton: Zürich, Bern, Luzern, Uri, Schwyz, Obwalden, Nidwalden, Glarus, Solothurn, Schaffhausen, Graubünden, Aargau, Thurgau, Tessin, Waadt, Wallis, Neuenburg, Genf, St. Gallen
US-Bundesstaat: Kalifornien, Texas, Florida, Alaska, Hawaii, Virginia, Massachusetts, Pennsylvania, Louisiana, Arizona, Nevada, Ohio, Illinois
Stadt: Berlin, Hamburg, München, Köln, Frankfurt am Main=Frankfurt, Stuttgart, Düsseldorf, Leipzig, Dresden, Dortmund, Bremen, Hannover, Nürnberg, Duisburg, Bonn, Karlsruhe, Mannheim, Kiel, Rostock, Magdeburg, Erfurt, Potsdam, Mainz, Wiesbaden
Stadt: Aachen, Trier, Worms, Speyer, Augsburg, Regensburg, Würzburg, Heidelberg, Tübingen, Göttingen, Jena, Weimar, Wittenberg, Lübeck, Münster, Osnabrück, Konstanz, Marburg, Ulm, Freiburg, Bamberg, Kassel
Stadt: Wien, Graz, Linz, Salzburg, Innsbruck, Klagenfurt, Bregenz, St. Pölten, Eisenstadt, Villach
Stadt: Zürich, Genf, Basel, Bern, Lausanne, Luzern, St. Gallen, Winterthur, Lugano, Chur
Stadt: Berlin, Wien, Paris, London, Rom, Madrid, Lissabon, Brüssel, Amsterdam, Den Haag, Kopenhagen, Stockholm, Oslo, Helsinki, Warschau, Prag, Budapest, Athen, Moskau, Kiew=Kyjiw, Belgrad, Dublin, Straßburg, Genf, Sankt Petersburg=St. Petersburg=Leningrad, Istanbul
Stadt: Rom, Mailand, Venedig, Florenz, Neapel, Genua, Turin, Bologna, Pisa, Padua, Ravenna, Palermo
Stadt: Paris, Marseille, Lyon, Bordeaux, Toulouse, Straßburg, Avignon, Reims, Versailles, Nizza
Stadt: London, Manchester, Liverpool, Birmingham, Oxford, Cambridge, Edinburgh, Glasgow
Stadt: New York=New York City, Washington, Los Angeles, Chicago, San Francisco, Boston, Philadelphia, Detroit, Toronto, Mexiko-Stadt, São Paulo, Rio de Janeiro, Buenos Aires, Lima
Stadt: Tokio, Peking=Beijing, Shanghai=Schanghai, Hongkong, Seoul, Delhi, Mumbai=Bombay, Bangkok, Jakarta, Hiroshima, Nagasaki, Sydney
Stadt: Kairo, Jerusalem, Mekka, Medina, Bagdad, Damaskus, Teheran, Dubai, Lagos, Nairobi, Kapstadt, Johannesburg
Fluss: Rhein, Donau, Elbe, Oder, Weser, Main, Mosel, Neckar, Ems, Saale, Spree, Havel, Isar, Inn, Lech, Ruhr, Aare, Drau, Mur, Salzach, Enns, Reuss
Fluss: Wolga, Donau, Rhein, Seine, Loire, Rhone=Rhône, Themse, Tiber, Weichsel, Dnepr, Don, Ebro, Tajo, Maas
Fluss: Nil, Amazonas, Mississippi, Jangtsekiang=Jangtse, Gelber Fluss=Huang He, Ganges, Indus, Mekong, Euphrat, Tigris, Kongo, Niger, Sambesi, Jordan, Colorado, Jenissei, Orinoco
See: Bodensee, Genfersee=Genfer See, Vierwaldstättersee, Zürichsee, Neusiedler See, Chiemsee, Müritz, Starnberger See, Gardasee, Lago Maggiore, Plattensee=Balaton, Wörthersee
See: Baikalsee, Victoriasee=Viktoriasee, Aralsee, Titicacasee, Tschadsee, Tanganjikasee, Kaspisches Meer, Totes Meer, Michigansee
Ozean=Weltmeer: Atlantik=Atlantischer Ozean, Pazifik=Pazifischer Ozean=Stiller Ozean, Indischer Ozean=Indik, Arktischer Ozean=Nordpolarmeer, Südpolarmeer=Südlicher Ozean
Meer: Nordsee, Ostsee, Mittelmeer, Schwarzes Meer, Rotes Meer, Karibisches Meer, Persischer Golf, Golf von Mexiko, Südchinesisches Meer, Barentssee
(Teil des Mittelmeers): Adria=Adriatisches Meer, Ägäis=Ägäisches Meer, Ionisches Meer, Tyrrhenisches Meer, Ligurisches Meer
Meerenge: Straße von Gibraltar, Bosporus, Dardanellen, Ärmelkanal, Beringstraße, Straße von Hormus, Straße von Malakka, Öresund
Kanal: Suezkanal=Sueskanal, Panamakanal, Nord-Ostsee-Kanal, Mittellandkanal, Main-Donau-Kanal
Gebirge: Alpen, Pyrenäen, Karpaten, Apennin, Ural, Kaukasus, Himalaya=Himalaja, Anden, Rocky Mountains, Appalachen, Atlas, Hindukusch, Karakorum
Mittelgebirge: Harz, Schwarzwald, Erzgebirge, Bayerischer Wald, Thüringer Wald, Eifel, Taunus, Hunsrück, Rhön, Schwäbische Alb, Fichtelgebirge, Odenwald, Spessart, Vogesen, Westerwald
Berg: Mount Everest, K2, Mont Blanc=Montblanc, Matterhorn, Zugspitze, Großglockner, Dufourspitze, Kilimandscharo, Aconcagua, Elbrus, Brocken, Feldberg, Watzmann, Eiger
Vulkan: Vesuv, Ätna, Stromboli, Krakatau, Mount St. Helens, Fuji=Fudschijama, Mauna Loa, Pinatubo, Tambora, Kilauea
Alpenpass: Brenner=Brennerpass, Gotthard=Gotthardpass, Simplon, Großer St. Bernhard, Arlberg, Reschenpass, Semmering
Wüste: Sahara, Gobi, Namib, Kalahari, Atacama, Taklamakan, Mojave, Negev
Wüste: Sandwüste=Erg, Kieswüste=Serir, Felswüste=Hamada=Steinwüste, Salzwüste, Eiswüste
Wüste: Wendekreiswüste, Küstenwüste, Binnenwüste, Regenschattenwüste
Insel: Grönland, Island, Sizilien, Sardinien, Korsika, Kreta, Zypern, Mallorca, Madagaskar, Borneo, Sumatra, Java, Neuguinea, Kuba, Tasmanien
Insel: Rügen, Usedom, Sylt, Fehmarn, Helgoland, Borkum, Norderney, Föhr
Inselgruppe=Archipel: Kanaren=Kanarische Inseln, Balearen, Azoren, Malediven, Galapagosinseln=Galápagos-Inseln, Antillen, Hawaii, Färöer
Halbinsel: Iberische Halbinsel, Apenninhalbinsel, Balkanhalbinsel, Arabische Halbinsel, Krim, Jütland, Peloponnes, Sinai, Yucatán, Kamtschatka
(Teil Europas): Mitteleuropa, Westeuropa, Osteuropa, Nordeuropa, Südeuropa, Südosteuropa
(Weltregion): Naher Osten, Nordafrika, Westafrika, Ostafrika, Zentralasien, Südasien, Südostasien, Ostasien, Lateinamerika, Nordamerika, Ozeanien, Westeuropa, Osteuropa
(europäische Großregion): Skandinavien, Balkan, Baltikum, Benelux, Mittelmeerraum, Alpenraum
(historische Großlandschaft): Mesopotamien=Zweistromland, Kleinasien=Anatolien, Palästina, Sibirien, Mandschurei, Tibet, Maghreb, Nubien
(europäische Region): Elsass, Lothringen, Normandie, Bretagne, Provence, Flandern, Toskana, Lombardei, Südtirol, Katalonien, Andalusien, Baskenland, Siebenbürgen
(deutsche Region): Ruhrgebiet, Lausitz, Allgäu, Franken, Schwaben, Pfalz, Ostfriesland, Sauerland, Münsterland, Rhein-Main-Gebiet
(Teil Deutschlands): Norddeutschland, Süddeutschland, Ostdeutschland, Westdeutschland
(Großlandschaft Mitteleuropas): Norddeutsches Tiefland=Norddeutsche Tiefebene, Mittelgebirgsschwelle, Alpenvorland, Alpen, Oberrheingraben, Schweizer Mittelland, Wiener Becken, Böhmische Masse
Himmelsrichtung: Norden, Süden, Osten, Westen
Himmelsrichtung: Nordosten, Nordwesten, Südosten, Südwesten
(Linie des Gradnetzes): Äquator, Nullmeridian, Wendekreis, Polarkreis, Datumsgrenze
(Lageangabe): geografische Breite=geographische Breite=Breitengrad, geografische Länge=geographische Länge=Längengrad, Höhenlage=Meereshöhe
Halbkugel=Hemisphäre: Nordhalbkugel, Südhalbkugel
(Pol der Erde): Nordpol, Südpol
(Polargebiet): Arktis, Antarktis
Karte: topografische Karte=topographische Karte, thematische Karte, physische Karte, Stadtplan, Seekarte
(Element einer Karte): Maßstab, Legende, Höhenlinie=Isohypse, Signatur, Gradnetz
Landform=Oberflächenform: Gebirge, Tal, Ebene, Hochebene=Plateau, Hügel, Becken, Küste, Düne
Höhenlage: Tiefland=Flachland, Hügelland, Mittelgebirge, Hochgebirge
Tal: Kerbtal=V-Tal, Trogtal=U-Tal, Muldental, Sohlental, Klamm, Canyon=Cañon, Hängetal
Gewässer: Fluss, Bach, See, Meer, Teich, Kanal, Lagune
(Abschnitt eines Flusses): Quelle, Oberlauf, Mittellauf, Unterlauf, Mündung
(Flussform): Mäander, Delta, Ästuar=Trichtermündung, Altarm, Prallhang, Gleithang, Wasserfall, Aue, Schwemmfächer
Küste: Steilküste=Kliffküste, Fjordküste, Schärenküste, Boddenküste, Fördenküste, Ausgleichsküste, Wattenküste
(Küstenform): Bucht, Halbinsel, Kap, Nehrung, Kliff, Strand, Fjord, Haff, Riff
(Landschaft Norddeutschlands): Watt, Marsch, Geest, Börde, Moor, Heide
Vegetationszone=Biom: Tundra, Taiga=borealer Nadelwald, sommergrüner Laubwald, Steppe, Wüste, Halbwüste, Savanne, tropischer Regenwald=Regenwald, Hartlaubvegetation
Savanne: Feuchtsavanne, Trockensavanne, Dornstrauchsavanne=Dornsavanne
Klimazone: Tropen, Subtropen, gemäßigte Zone=Mittelbreiten, subpolare Zone, Polarzone=polare Zone
(Höhengrenze): Waldgrenze, Baumgrenze, Schneegrenze
Siedlung: Dorf, Weiler, Einzelhof, Kleinstadt, Mittelstadt, Großstadt
Dorf: Haufendorf, Straßendorf, Angerdorf, Rundling, Waldhufendorf
(Teil einer Stadt): Innenstadt=City=Stadtzentrum, Vorort=Vorstadt, Wohngebiet=Wohnviertel, Industriegebiet, Gewerbegebiet, Slum=Elendsviertel, Umland
(Prozess der Stadtentwicklung): Urbanisierung=Verstädterung, Suburbanisierung, Reurbanisierung, Gentrifizierung, Segregation, Zersiedelung
(zentraler Ort): Oberzentrum, Mittelzentrum, Grundzentrum=Unterzentrum
Verwaltungseinheit: Gemeinde=Kommune, Landkreis, Regierungsbezirk, Bundesland, Kanton, Provinz, Département
(Ländergruppe): Industrieland=Industriestaat, Schwellenland, Entwicklungsland, Transformationsland
(demografische Kennzahl): Geburtenrate=Geburtenziffer, Sterberate=Sterbeziffer, Lebenserwartung, Bevölkerungsdichte, Wanderungssaldo, Säuglingssterblichkeit, Einwohnerzahl, Durchschnittsalter
Migration=Wanderung: Einwanderung=Immigration=Zuwanderung, Auswanderung=Emigration=Abwanderung, Binnenwanderung=Binnenmigration, Rückwanderung=Remigration
(Faktor der Wanderung): Push-Faktor, Pull-Faktor
(Form der Bevölkerungspyramide): Pyramidenform, Glockenform, Urnenform
Flächennutzung: Ackerland, Grünland, Wald, Siedlungsfläche, Verkehrsfläche, Brache
Schutzgebiet: Nationalpark, Naturpark, Biosphärenreservat, Naturschutzgebiet, Landschaftsschutzgebiet
Tourismus=Fremdenverkehr: Massentourismus, sanfter Tourismus, Städtetourismus, Wintertourismus, Badetourismus
(Geofaktor): Klima, Relief, Boden, Vegetation, Gestein, Wasserhaushalt
Geografie=Geographie=Erdkunde: Geomorphologie, Klimageographie, Hydrogeographie, Wirtschaftsgeographie, Stadtgeographie, Bevölkerungsgeographie, Kartografie=Kartographie
Stadt: Bochum, Wuppertal, Bielefeld, Gelsenkirchen, Braunschweig, Chemnitz, Halle, Krefeld, Oberhausen, Saarbrücken, Ludwigshafen, Oldenburg, Leverkusen, Darmstadt, Paderborn, Ingolstadt, Wolfsburg, Heilbronn, Koblenz, Bremerhaven, Erlangen, Hildesheim, Cottbus, Schwerin, Kaiserslautern, Zwickau, Flensburg, Passau, Bayreuth, Fulda, Eisenach, Dessau, Greifswald, Goslar
Stadt: Wels, Dornbirn, Wiener Neustadt, Steyr, Feldkirch, Leoben, Krems, Kufstein, Lienz, Bad Ischl
Stadt: Biel, Thun, Schaffhausen, Neuenburg, Sitten=Sion, Aarau, Solothurn, Bellinzona, Locarno, Davos, Olten
Stadt: Warschau, Krakau, Danzig, Breslau, Posen, Stettin, Königsberg=Kaliningrad, Lemberg=Lwiw, Brünn, Bratislava=Pressburg, Riga, Tallinn, Vilnius, Minsk, Odessa
Stadt: Belgrad, Sarajevo, Zagreb, Ljubljana=Laibach, Sofia, Bukarest, Skopje, Tirana, Thessaloniki, Triest
Stadt: Madrid, Barcelona, Sevilla, Valencia, Granada, Córdoba, Toledo, Bilbao, Lissabon, Porto
Stadt: Amsterdam, Rotterdam, Den Haag, Utrecht, Maastricht, Antwerpen, Brüssel, Brügge, Gent, Lüttich
Stadt: Moskau, Sankt Petersburg, Wolgograd=Stalingrad, Nowosibirsk, Wladiwostok, Jekaterinburg, Murmansk, Kasan
Stadt: Kolkata=Kalkutta, Chennai=Madras, Bangalore, Karatschi, Dhaka, Manila, Hanoi, Ho-Chi-Minh-Stadt=Saigon, Kuala Lumpur, Osaka, Kyoto, Nanjing=Nanking, Shenzhen, Guangzhou, Wuhan
Stadt: Algier, Tunis, Tripolis, Casablanca, Dakar, Accra, Kinshasa, Addis Abeba, Khartum, Daressalam, Timbuktu, Pretoria, Windhoek
Stadt: Bogotá, Caracas, Quito, Santiago de Chile, La Paz, Brasília, Manaus, Havanna, Montevideo, Cusco
Stadt: Houston, Dallas, Miami, Atlanta, Seattle, New Orleans, Las Vegas, Denver, Pittsburgh, Montreal, Vancouver, Ottawa
Stadt: Sydney, Melbourne, Canberra, Perth, Brisbane, Auckland, Wellington
Staat: Niger, Burkina Faso, Mauretanien, Guinea, Sierra Leone, Liberia, Elfenbeinküste, Togo, Benin, Gabun, Sambia, Malawi, Botswana, Burundi, Eritrea, Südsudan, Lesotho
Staat: Honduras, El Salvador, Belize, Jamaika, Dominikanische Republik, Bahamas, Guyana, Suriname
Staat: Kirgisistan, Tadschikistan, Turkmenistan, Kasachstan, Usbekistan, Laos, Bhutan, Oman, Bahrain
Staat: Monaco, Andorra, San Marino, Vatikanstadt, Liechtenstein, Malta
Staat: Papua-Neuguinea, Fidschi, Samoa, Tonga, Tuvalu, Kiribati, Vanuatu, Neuseeland
Fluss: Lahn, Lippe, Nahe, Saar, Werra, Fulda, Leine, Aller, Unstrut, Mulde, Neiße, Iller, Altmühl, Naab, Eider, Trave
Fluss: Limmat, Thur, Saane, Ticino, Traun, March, Leitha, Etsch, Save, Theiß, Moldau, Warthe, Memel, Garonne, Arno
Fluss: Missouri, Ohio, Sankt-Lorenz-Strom, Rio Grande, Yukon, Mackenzie, Paraná, Rio Negro, Amur, Brahmaputra, Amudarja, Syrdarja, Murray
See: Neuenburgersee, Bielersee, Thunersee, Brienzersee, Zugersee, Walensee, Attersee, Traunsee, Wolfgangsee, Ammersee, Tegernsee, Königssee, Comer See
See: Oberer See, Michigansee, Huronsee, Eriesee, Ontariosee, Großer Salzsee
(Gebirgsgruppe der Alpen): Hohe Tauern, Niedere Tauern, Dolomiten, Karwendel, Ötztaler Alpen, Zillertaler Alpen, Berner Alpen, Walliser Alpen, Wettersteingebirge, Karawanken
(Teil der Alpen): Westalpen, Ostalpen
Gletscher: Aletschgletscher, Pasterze, Rhonegletscher, Gornergletscher, Vatnajökull
Insel: Rhodos, Lesbos, Korfu, Elba, Teneriffa, Gran Canaria, Madeira, Gotland, Bornholm, Seeland, Spitzbergen
Insel: Honshu, Hokkaido, Kyushu, Shikoku, Okinawa, Bali, Sulawesi, Luzon, Sachalin
(österreichische Region): Waldviertel, Weinviertel, Mühlviertel, Innviertel, Mostviertel, Salzkammergut, Wachau, Pinzgau
(Schweizer Region): Deutschschweiz, Romandie=Westschweiz, italienische Schweiz
(Grasland): Prärie, Pampa, Puszta, Llanos, Veld
Hochland: Hochland von Tibet, Altiplano, Dekkan, Hochland von Äthiopien, Meseta, Colorado-Plateau
(Teil Ozeaniens): Melanesien, Mikronesien, Polynesien
(Höhenstufe der Anden): Tierra caliente, Tierra templada, Tierra fría, Tierra helada
(Daseinsgrundfunktion): Wohnen, Arbeiten, Versorgung, Bildung, Erholung, Verkehr
Kartenprojektion: Zylinderprojektion, Kegelprojektion, Azimutalprojektion
(Naturraum): Gebirge, Ebene, Küste, Insel, Wüste, Tal, Halbinsel, Hochebene=Plateau, Delta, Sumpf, Steppe, Wald, Bucht, Fjord, Sandbank, Höhle
(Weltgegend): Europa, Asien, Afrika, Nordamerika, Südamerika, Mittelamerika=Zentralamerika, Australien, Antarktis, Arktis, Karibik
(Teil Amerikas): Nordamerika, Mittelamerika, Südamerika
Staat: Deutschland, Frankreich, Großbritannien=Vereinigtes Königreich, Italien, Spanien, Russland, Vereinigte Staaten=USA, China=Volksrepublik China, Japan, Indien, Österreich, Schweiz, Polen, Niederlande, Schweden, Dänemark, Norwegen, Belgien, Türkei, Ägypten, Brasilien, Kanada, Mexiko=Mexico, Griechenland, Portugal, Ungarn, Iran, Israel, Südafrika
Stadt: Berlin, Paris, London, Rom, Wien, New York, Moskau, Hamburg, München, Köln, Frankfurt, Prag, Athen, Florenz, Venedig, Amsterdam, Brüssel, Genf, Zürich, Tokio, Peking, Washington, Leipzig, Bonn, Weimar, Messina, Halberstadt, Orléans=Orleans
Küste: Nordküste, Ostküste, Südküste, Westküste
Küste: Nordseeküste, Ostseeküste, Atlantikküste, Mittelmeerküste, Pazifikküste
(Lage zum Meer): Küstenregion=Küstengebiet, Hinterland=Binnenland=Landesinneres, offenes Meer=Hochsee
(Merkmal eines Staates): Hauptstadt, Amtssprache, Einwohnerzahl=Bevölkerungszahl, Fläche, Währung, Staatsform, Flagge, Nationalhymne, Bevölkerungsdichte
(Größe der Bevölkerung): Bevölkerungswachstum, Geburtenrate, Sterberate, Kindersterblichkeit, Lebenserwartung, Bevölkerungsdichte, Altersstruktur, Wanderungssaldo, Alphabetisierungsrate
Siedlung: Dorf, Kleinstadt, Großstadt, Weiler, Vorort
Großstadt: Metropole, Megastadt
Infrastruktur: Straßennetz, Eisenbahn, Hafen, Flughafen, Kanal, Stromnetz, Wasserversorgung, Kanalisation, Pipeline
Migrant: Flüchtling, Arbeitsmigrant, Aussiedler, Siedler
(historische deutsche Landschaft): Rheinland, Westfalen, Holstein, Franken, Schwaben, Pommern, Schlesien, Pfalz, Friesland, Lausitz
(Region in Südeuropa): Oberitalien=Norditalien, Süditalien, Südfrankreich, Sizilien, Katalonien, Andalusien, Dalmatien
Inselgruppe: Shetlandinseln, Orkneyinseln, Färöer, Hebriden, Azoren, Kanaren
US-Bundesstaat: Oklahoma, Oregon, Kalifornien=California, Texas, Florida, Alaska, Virginia
(Nutzung des Raumes): Landwirtschaft, Fischerei=Fischfang, Bergbau, Tourismus=Fremdenverkehr, Schifffahrt=Schiffsverkehr, Forstwirtschaft, Industrie, Naturschutz, Energiegewinnung=Energieerzeugung
Fluss: Rhein, Donau, Elbe, Weser, Oder, Main, Ems, Maas, Schelde, Themse, Seine, Weichsel, Wolga, Nil, Amazonas, Mississippi, Ganges, Jangtsekiang=Jangtse, Euphrat, Tigris, Kongo
Gebirge: Alpen, Himalaya=Himalaja, Anden, Rocky Mountains, Ural, Pyrenäen, Kaukasus, Karpaten, Apennin, Appalachen, Schwarzwald, Harz, Erzgebirge
(Gewässerform): Fluss, See, Meer, Bach, Kanal, Lagune, Teich, Quelle
(Teil eines Flusssystems): Quelle, Nebenfluss=Zufluss, Mündung=Flussmündung, Oberlauf, Mittellauf, Unterlauf, Wasserscheide
(Raumtyp): Ballungsraum=Agglomeration=Verdichtungsraum, ländlicher Raum
(Exportgut): Erdöl, Kaffee, Kakao, Baumwolle, Holz, Kupfer, Getreide, Textilien, Maschinen, Fisch, Diamant, Banane
(Problem einer Großstadt): Wohnungsnot, Stau, Luftverschmutzung, Slumbildung, Kriminalität, Lärm, Segregation
(Flächeneinheit): Quadratmeter, Hektar, Quadratkilometer, Ar
Sprache: Deutsch, Englisch, Französisch, Spanisch, Italienisch, Russisch, Arabisch, Chinesisch, Portugiesisch, Niederländisch, Latein, Griechisch, Türkisch, Polnisch, Japanisch, Hindi
`;
