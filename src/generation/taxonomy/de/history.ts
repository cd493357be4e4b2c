import type { SubjectTaxonomy } from '../Taxonomy';

export const HISTORY: SubjectTaxonomy = `
Epoche=Zeitalter: Urgeschichte=Vorgeschichte, Antike=Altertum, Mittelalter, Neuzeit
(Abschnitt der Urgeschichte): Steinzeit, Kupferzeit=Kupfersteinzeit, Bronzezeit, Eisenzeit
Steinzeit: Altsteinzeit=Paläolithikum, Mittelsteinzeit=Mesolithikum, Jungsteinzeit=Neolithikum
Mittelalter: Frühmittelalter, Hochmittelalter, Spätmittelalter
(historischer Zeitabschnitt): Spätantike, Frühmittelalter, Hochmittelalter, Spätmittelalter, Frühe Neuzeit, Vormärz, Gründerzeit, Zwischenkriegszeit, Nachkriegszeit
(Abschnitt der griechischen Geschichte): Archaik, Klassik, Hellenismus, dunkle Jahrhunderte
(Abschnitt der römischen Geschichte): Königszeit, Römische Republik, Kaiserzeit, Spätantike
(Abschnitt der ägyptischen Geschichte): Altes Reich, Mittleres Reich, Neues Reich, Spätzeit
archäologische Kultur: Bandkeramik, Schnurkeramik, Glockenbecherkultur, Urnenfelderkultur, Hallstattkultur, La-Tène-Kultur, Trichterbecherkultur
(Volk des Altertums): Ägypter, Sumerer, Babylonier, Assyrer, Hethiter, Phönizier, Perser, Griechen=Hellenen, Römer, Etrusker, Kelten, Germanen, Karthager=Punier, Skythen, Makedonen
Germanen: Franken, Alemannen=Alamannen, Goten, Vandalen=Wandalen, Langobarden, Burgunder=Burgunden, Angelsachsen, Friesen, Cherusker, Markomannen, Kimbern, Teutonen
Goten: Ostgoten, Westgoten
(Volk des Mittelalters): Wikinger=Normannen, Hunnen, Awaren, Slawen, Magyaren, Mongolen, Araber, Osmanen, Seldschuken, Franken, Byzantiner
(Volk Altamerikas): Azteken, Maya, Inka, Olmeken, Tolteken
Polis=Stadtstaat: Athen, Sparta, Korinth, Theben, Milet, Syrakus, Argos
(antike Stadt): Rom, Karthago, Alexandria, Babylon, Troja, Pompeji, Jerusalem, Konstantinopel=Byzanz, Ephesos, Antiochia, Uruk, Memphis
römische Provinz: Gallien, Britannien, Hispanien, Raetien=Rätien, Noricum, Pannonien, Dakien, Judäa
Großreich=Imperium: Römisches Reich=Imperium Romanum, Perserreich=Achämenidenreich, Alexanderreich, Byzantinisches Reich=Oströmisches Reich=Ostrom, Frankenreich=Fränkisches Reich, Heiliges Römisches Reich, Osmanisches Reich, Mongolenreich, Britisches Empire=Britisches Weltreich, Zarenreich=Russisches Kaiserreich, Habsburgermonarchie, Mogulreich
(deutscher Staat der Geschichte): Heiliges Römisches Reich, Rheinbund, Deutscher Bund, Norddeutscher Bund, Deutsches Kaiserreich=Kaiserreich, Weimarer Republik, Drittes Reich=NS-Staat, DDR=Deutsche Demokratische Republik, Bundesrepublik Deutschland=BRD=Bundesrepublik
(österreichischer Staat der Geschichte): Kaisertum Österreich, Österreich-Ungarn=Doppelmonarchie, Erste Republik, Ständestaat, Zweite Republik
(Abschnitt der Schweizer Geschichte): Alte Eidgenossenschaft, Helvetik=Helvetische Republik, Mediation, Restauration, Regeneration
(historisches Territorium): Preußen, Bayern, Sachsen, Württemberg, Baden, Hannover, Böhmen, Schlesien, Pommern, Kurpfalz, Burgund, Elsass-Lothringen, Mähren, Galizien
(Großmacht): Großbritannien, Frankreich, Russland, Preußen, Österreich-Ungarn, USA=Vereinigte Staaten, Sowjetunion=UdSSR, Japan, Osmanisches Reich
(ehemaliger Staat): Sowjetunion, Jugoslawien, Tschechoslowakei, DDR, Österreich-Ungarn, Kirchenstaat
Dynastie=Herrscherhaus: Merowinger, Karolinger, Ottonen=Liudolfinger, Salier, Staufer=Hohenstaufen, Welfen, Habsburger, Hohenzollern, Wittelsbacher, Wettiner, Luxemburger, Babenberger, Zähringer
Dynastie: Bourbonen, Kapetinger, Valois, Tudor, Stuart, Plantagenet, Romanow, Medici, Jagiellonen
Dynastie: Umayyaden=Omaijaden, Abbasiden, Fatimiden, Sassaniden, Ptolemäer, Seleukiden, Achämeniden
Dynastie: Han-Dynastie, Tang-Dynastie, Song-Dynastie, Yuan-Dynastie, Ming-Dynastie, Qing-Dynastie, Qin-Dynastie
Herrscher: Kaiser, König, Pharao, Zar, Sultan, Kalif, Schah, Khan, Doge
Adelstitel: Herzog, Kurfürst, Graf, Markgraf, Freiherr=Baron, Erzherzog, Landgraf
(Stand der Ständegesellschaft): Klerus=Geistlichkeit, Adel, Bürgertum, Bauernstand
(Person der mittelalterlichen Gesellschaft): Ritter, Bauer, Mönch, Handwerker, Kaufmann, Tagelöhner, Bettler
(Rolle in der Feudalordnung): Lehnsherr=Lehensherr, Vasall=Lehnsmann, Grundherr, Leibeigener, Ministeriale, Vogt
(Einrichtung des Mittelalters): Lehnswesen=Lehenswesen, Grundherrschaft, Zunft, Leibeigenschaft, Dreifelderwirtschaft, Stadtrecht, Fehde
(Leistung der Untertanen): Zehnt, Frondienst=Fron, Tribut, Zoll, Pacht, Kriegsdienst
(Herrschaftsgebiet): Königreich, Herzogtum, Grafschaft, Kurfürstentum, Reichsstadt, Bistum, Kalifat
(Gruppe der römischen Gesellschaft): Patrizier, Plebejer, Sklave, Freigelassener, Klient
(Gruppe der griechischen Gesellschaft): Vollbürger, Metöke, Helot, Periöke
(römisches Amt): Konsul, Prätor, Ädil, Quästor, Zensor, Volkstribun, Diktator, Statthalter
(politische Einrichtung der Antike): Volksversammlung=Ekklesia, Rat der 500=Bule, Areopag, Volksgericht, Scherbengericht=Ostrakismos, Senat
(römisches Bauwerk): Aquädukt, Amphitheater, Therme, Forum, Limes, Kastell, Triumphbogen
(Teil einer Burg): Bergfried, Palas, Zugbrücke, Ringmauer, Burggraben, Zwinger, Kemenate
Orden=Ordensgemeinschaft: Benediktiner, Zisterzienser, Franziskaner, Dominikaner, Jesuiten, Augustiner, Templer=Templerorden, Johanniter, Deutscher Orden
Krieg: Perserkriege, Peloponnesischer Krieg, Punische Kriege, Gallischer Krieg, Trojanischer Krieg, Alexanderzug
Krieg: Hundertjähriger Krieg, Rosenkriege, Hussitenkriege, Bauernkrieg=Deutscher Bauernkrieg, Schmalkaldischer Krieg, Dreißigjähriger Krieg, Spanischer Erbfolgekrieg, Großer Nordischer Krieg, Österreichischer Erbfolgekrieg, Siebenjähriger Krieg, Türkenkriege
Krieg: Amerikanischer Unabhängigkeitskrieg, Koalitionskriege, Befreiungskriege, Krimkrieg, Sezessionskrieg=Amerikanischer Bürgerkrieg, Deutsch-Dänischer Krieg, Deutscher Krieg, Deutsch-Französischer Krieg, Sonderbundskrieg, Opiumkrieg, Burenkrieg
Krieg: Erster Weltkrieg, Zweiter Weltkrieg, Balkankriege, Spanischer Bürgerkrieg, Russischer Bürgerkrieg, Koreakrieg, Vietnamkrieg, Algerienkrieg, Sechstagekrieg, Jom-Kippur-Krieg, Golfkrieg, Kosovokrieg, Afghanistankrieg
Krieg: Stellungskrieg, Bewegungskrieg, Guerillakrieg, Luftkrieg, Seekrieg, Bürgerkrieg, Stellvertreterkrieg
Schlacht: Schlacht bei Marathon, Schlacht von Salamis, Schlacht bei Issos, Schlacht von Cannae, Schlacht bei Actium, Varusschlacht=Schlacht im Teutoburger Wald, Schlacht auf dem Lechfeld, Schlacht bei Hastings
Schlacht: Schlacht am Morgarten, Schlacht bei Sempach, Schlacht bei Marignano, Schlacht am Weißen Berg, Schlacht bei Lützen, Schlacht bei Austerlitz, Völkerschlacht bei Leipzig=Völkerschlacht, Schlacht bei Waterloo, Schlacht bei Königgrätz, Schlacht von Sedan
Schlacht: Schlacht um Verdun, Schlacht an der Somme, Marneschlacht=Schlacht an der Marne, Schlacht bei Tannenberg, Schlacht von Stalingrad, Luftschlacht um England, Schlacht um Midway, Ardennenoffensive
(Ort einer Schlacht): Verdun, Stalingrad, Waterloo, Austerlitz, Königgrätz, Sedan, Tannenberg, Ypern, Kursk, El Alamein, Pearl Harbor, Trafalgar, Dünkirchen
Feldzug: Polenfeldzug=Überfall auf Polen, Westfeldzug, Russlandfeldzug=Unternehmen Barbarossa, Afrikafeldzug, Balkanfeldzug
Front: Westfront, Ostfront, Heimatfront, Alpenfront
Friedensvertrag=Friedensschluss: Westfälischer Friede=Westfälischer Frieden, Augsburger Religionsfrieden=Augsburger Religionsfriede, Friede von Utrecht, Friede von Tilsit, Versailler Vertrag=Vertrag von Versailles=Friedensvertrag von Versailles, Vertrag von Saint-Germain, Vertrag von Trianon, Frieden von Brest-Litowsk
Abkommen: Vertrag von Rapallo, Verträge von Locarno, Dawes-Plan, Young-Plan, Münchner Abkommen, Hitler-Stalin-Pakt=deutsch-sowjetischer Nichtangriffspakt, Potsdamer Abkommen, Briand-Kellogg-Pakt, Reichskonkordat
Abkommen: Moskauer Vertrag, Warschauer Vertrag, Grundlagenvertrag, Viermächteabkommen, Zwei-plus-Vier-Vertrag, Einigungsvertrag, Élysée-Vertrag, Pariser Verträge, Schlussakte von Helsinki=KSZE-Schlussakte
Konferenz: Wiener Kongress, Berliner Kongress, Kongokonferenz, Pariser Friedenskonferenz, Konferenz von Teheran, Konferenz von Jalta, Potsdamer Konferenz, Wannseekonferenz=Wannsee-Konferenz
(historisches Rechtsdokument): Magna Carta=Magna Charta, Goldene Bulle, Wormser Konkordat, Bill of Rights, Edikt von Nantes, Wormser Edikt, Pragmatische Sanktion, Bundesbrief, Unabhängigkeitserklärung, Code civil=Code Napoléon, Sachsenspiegel
(deutsches Gesetz der Geschichte): Karlsbader Beschlüsse, Sozialistengesetz, Ermächtigungsgesetz, Reichstagsbrandverordnung, Nürnberger Gesetze, Notstandsgesetze, Reichsdeputationshauptschluss, Oktoberedikt
Verfassung: Paulskirchenverfassung, Bismarcksche Reichsverfassung, Weimarer Verfassung=Weimarer Reichsverfassung, Grundgesetz=GG
Bündnis=Allianz: Triple Entente=Entente, Mittelmächte, Dreibund, Heilige Allianz, Achsenmächte, Anti-Hitler-Koalition, NATO, Warschauer Pakt
Bündnis: Hanse, Attischer Seebund, Peloponnesischer Bund, Schmalkaldischer Bund, Protestantische Union, Katholische Liga, Schwäbischer Bund
Revolution: Französische Revolution, Amerikanische Revolution, Glorious Revolution=Glorreiche Revolution, Julirevolution, Märzrevolution=Revolution von 1848, Februarrevolution, Oktoberrevolution, Novemberrevolution, Kulturrevolution, friedliche Revolution
Aufstand: Spartakusaufstand=Januaraufstand, Matrosenaufstand=Kieler Matrosenaufstand, Weberaufstand, Boxeraufstand, Warschauer Aufstand, Ungarischer Volksaufstand=Ungarnaufstand, Aufstand des 17. Juni
(Ereignis der Weimarer Republik): Kapp-Putsch, Hitlerputsch=Hitler-Putsch, Ruhrbesetzung, Hyperinflation, Weltwirtschaftskrise, Preußenschlag, Spartakusaufstand
(Ereignis der NS-Zeit): Machtergreifung=Machtübernahme, Reichstagsbrand, Bücherverbrennung, Röhm-Putsch, Novemberpogrome=Reichspogromnacht=Reichskristallnacht, Anschluss Österreichs, Gleichschaltung
(Ereignis des Kalten Krieges): Berlin-Blockade=Berliner Blockade, Mauerbau, Kubakrise=Kuba-Krise, Prager Frühling, Suezkrise, Sputnikschock, NATO-Doppelbeschluss, Mauerfall
(Ereignis des 19. Jahrhunderts): Wartburgfest, Hambacher Fest, Reichsgründung, Kulturkampf, Gründerkrach, Wiener Kongress
Krise: Julikrise, Marokkokrise, Sudetenkrise, Kubakrise, Berlin-Krise, Ölkrise, Suezkrise
(Ereignis des Mittelalters): Völkerwanderung, Investiturstreit, Kreuzzug, Reconquista, Ostsiedlung, Interregnum, Schisma, Schwarzer Tod
(Ereignis der Französischen Revolution): Ballhausschwur, Sturm auf die Bastille, Terrorherrschaft=Schreckensherrschaft, Tuileriensturm, Septembermassaker
(Gruppe der Französischen Revolution): Jakobiner, Girondisten, Sansculotten, Royalisten
(Organ der Französischen Revolution): Generalstände, Nationalversammlung, Nationalkonvent, Wohlfahrtsausschuss, Direktorium, Konsulat
(Partei der Russischen Revolution): Bolschewiki=Bolschewiken, Menschewiki, Sozialrevolutionäre, Kadetten
Partei: SPD, USPD, KPD, Zentrumspartei, DDP, DVP, DNVP, NSDAP, BVP, SED
(NS-Organisation): SA=Sturmabteilung, SS=Schutzstaffel, Gestapo=Geheime Staatspolizei, Hitlerjugend=HJ, Deutsche Arbeitsfront=DAF, Reichsarbeitsdienst
Widerstandsgruppe: Weiße Rose, Kreisauer Kreis, Rote Kapelle, Edelweißpiraten, Bekennende Kirche, Résistance
Konzentrationslager=KZ: Auschwitz, Dachau, Buchenwald, Bergen-Belsen, Mauthausen, Sachsenhausen, Ravensbrück, Majdanek
(Organisation der DDR): SED=Sozialistische Einheitspartei Deutschlands, FDJ=Freie Deutsche Jugend, Stasi=Staatssicherheit=MfS, FDGB, Volkskammer, Nationale Volksarmee=NVA, Staatsrat, Volkspolizei
Armee=Streitkräfte: Reichswehr, Wehrmacht, Bundeswehr, Nationale Volksarmee, Rote Armee, Bundesheer, Grande Armée
(Teilstreitkraft): Heer, Marine, Luftwaffe
Truppengattung: Infanterie=Fußvolk, Kavallerie=Reiterei, Artillerie, Panzertruppe
(militärischer Verband): Legion, Kohorte, Kompanie, Bataillon, Regiment, Brigade, Division, Korps
Waffe: Schwert, Lanze, Speer, Armbrust, Muskete, Kanone, Maschinengewehr, Panzer, Giftgas, Atombombe, Rakete
(politisches Programm): Marshallplan=Marshall-Plan, Truman-Doktrin, Monroe-Doktrin, Hallstein-Doktrin, Breschnew-Doktrin, New Deal, Morgenthau-Plan, Schuman-Plan, Schlieffen-Plan
(außenpolitischer Kurs): Appeasement=Beschwichtigungspolitik, Containment=Eindämmungspolitik, Entspannungspolitik, Isolationismus, Westintegration=Westbindung, Neutralität
(sowjetische Politik): Glasnost, Perestroika, Kollektivierung, Entstalinisierung, Kriegskommunismus, Neue Ökonomische Politik=NEP
(Ziel der Alliierten): Entnazifizierung=Denazifizierung, Entmilitarisierung=Demilitarisierung, Demokratisierung, Dezentralisierung, Demontage
(historischer Prozess): Industrialisierung=industrielle Revolution, Kolonialisierung=Kolonisierung, Dekolonisation=Entkolonialisierung, Christianisierung, Romanisierung, Säkularisation, Bauernbefreiung, Urbanisierung
(geistige Bewegung): Humanismus, Reformation, Gegenreformation, Aufklärung, Pietismus, Scholastik, Romantik
(Gewaltverbrechen der Geschichte): Völkermord=Genozid, Vertreibung, Deportation, Zwangsarbeit, Pogrom, Sklaverei, Hexenverfolgung
(Ausgang eines Konflikts): Waffenstillstand, Kapitulation, Friedensvertrag, Annexion, Besetzung=Okkupation, Teilung
(Machtwechsel): Krönung, Abdankung, Putsch=Staatsstreich, Revolution, Absetzung, Thronfolge
Kolonie: Deutsch-Südwestafrika, Deutsch-Ostafrika, Kamerun, Togo, Kiautschou, Britisch-Indien, Indochina, Belgisch-Kongo
Handelsweg: Seidenstraße, Bernsteinstraße, Weihrauchstraße, Salzstraße
Handelsware: Salz, Gewürz, Seide, Gold, Elfenbein, Pelz, Tuch, Bernstein, Porzellan, Zucker, Tabak
Schrift: Keilschrift, Hieroglyphe, Rune, Linear B, karolingische Minuskel
Beschreibstoff: Papyrus, Pergament, Papier, Tontafel, Wachstafel
Geschichtsquelle: Urkunde, Chronik, Inschrift, Münze, Tagebuch, Brief, Flugblatt, Akte
Erfindung: Buchdruck, Kompass, Schießpulver=Schwarzpulver, Dampfmaschine, Spinnmaschine, Webstuhl, Eisenbahn, Telegraf=Telegraph, Glühlampe=Glühbirne, Telefon
Hochkultur: Altes Ägypten, Sumer, Indus-Kultur, minoische Kultur, mykenische Kultur, Assyrien, Babylonien
(Gruppe im Alten Ägypten): Pharao, Wesir, Schreiber, Priester, Handwerker, Bauer
(Werkzeug der Steinzeit): Faustkeil, Speerschleuder, Harpune, Schaber, Steinbeil, Sichel
(Reichsinsigne): Krone=Reichskrone, Zepter, Reichsapfel, Reichsschwert, Heilige Lanze
(Stammesherzogtum): Sachsen, Bayern, Schwaben, Franken, Lothringen
Kreuzzug: Erster Kreuzzug, Zweiter Kreuzzug, Dritter Kreuzzug, Vierter Kreuzzug, Kinderkreuzzug
(Rang im Handwerk): Lehrling, Geselle, Meister
(Ausbildungsstufe des Ritters): Page, Knappe, Ritter
(Teil eines Klosters): Kreuzgang, Refektorium, Dormitorium, Skriptorium, Kapitelsaal
Hansestadt: Lübeck, Hamburg, Bremen, Danzig, Rostock, Stralsund, Wismar, Riga, Visby
(Kirchenstrafe): Exkommunikation=Kirchenbann, Interdikt, Suspension
(Stütze des Absolutismus): stehendes Heer, Beamtentum, Merkantilismus, Staatskirche, Hofkultur
Kolonialmacht: Spanien, Portugal, Großbritannien, Frankreich, Niederlande, Belgien, Deutsches Reich
(abhängiges Gebiet): Kolonie, Protektorat, Mandatsgebiet, Dominion, Satellitenstaat
(preußische Reform): Bauernbefreiung, Städteordnung, Heeresreform, Bildungsreform, Gewerbefreiheit, Judenemanzipation
(Grundsatz des Wiener Kongresses): Restauration, Legitimität, Solidarität, Gleichgewicht der Mächte
(Lösung der deutschen Frage): kleindeutsche Lösung, großdeutsche Lösung
(Bündnis der Bismarckzeit): Dreikaiserabkommen, Zweibund, Dreibund, Rückversicherungsvertrag, Mittelmeerabkommen
(Bestimmung eines Friedensvertrags): Reparationen, Gebietsabtretung, Entmilitarisierung, Kriegsschuldartikel, Anschlussverbot
Wehrverband: Freikorps, Stahlhelm, Reichsbanner, Roter Frontkämpferbund, SA, Heimwehr, Republikanischer Schutzbund
(Element der NS-Ideologie): Antisemitismus, Rassenlehre, Führerprinzip, Volksgemeinschaft, Lebensraum, Sozialdarwinismus
(verfolgte Gruppe im Nationalsozialismus): Juden, Sinti und Roma, Homosexuelle, Zeugen Jehovas, Kommunisten, Sozialdemokraten
Besatzungszone: amerikanische Besatzungszone, britische Besatzungszone, französische Besatzungszone, sowjetische Besatzungszone=SBZ
(Lager im Kalten Krieg): Ostblock, Westmächte, blockfreie Staaten
(Ereignis der deutschen Nachkriegszeit): Währungsreform, Luftbrücke, Wirtschaftswunder, Wiederbewaffnung, Mauerbau, Spiegel-Affäre, Deutscher Herbst, Wiedervereinigung=deutsche Einheit
(Partei des Sezessionskriegs): Nordstaaten, Südstaaten=Konföderierte
Münze: Taler, Gulden, Dukat, Denar, Sesterz, Drachme, Groschen, Kreuzer
(antike Landschaft): Attika, Lakonien, Böotien, Thessalien, Makedonien, Thrakien, Ionien, Latium, Etrurien, Kampanien
(antikes Heiligtum): Delphi, Olympia, Delos, Eleusis, Epidauros, Karnak
(Weltwunder der Antike): Pyramiden von Gizeh, Hängende Gärten der Semiramis, Koloss von Rhodos, Leuchtturm von Alexandria, Mausoleum von Halikarnassos, Tempel der Artemis, Zeusstatue
(Teil der Polis): Akropolis, Agora, Gymnasion, Theater, Tempel
(politische Gruppe in Rom): Optimaten, Popularen
(römische Herrschaftsform): Prinzipat, Dominat, Tetrarchie, Triumvirat
Dynastie: julisch-claudische Dynastie, Flavier, Severer, konstantinische Dynastie
Germanen: Sachsen, Bajuwaren, Thüringer, Sueben, Chatten, Gepiden, Jüten
Kelten: Gallier, Helvetier, Boier, Treverer, Noriker, Galater
(Teilreich der Franken): Westfrankenreich, Ostfrankenreich, Lotharingien=Mittelreich
Reichsteilung: Vertrag von Verdun, Vertrag von Meerssen, Vertrag von Ribemont
(Hofamt): Truchsess, Mundschenk, Marschall, Kämmerer, Hausmeier, Kanzler
(Organ des Alten Reiches): Reichstag, Reichskammergericht, Reichshofrat, Kurfürstenkolleg, Reichskreis
(religiöse Bewegung des Mittelalters): Katharer=Albigenser, Waldenser, Hussiten, Beginen, Lollarden
Kreuzfahrerstaat: Königreich Jerusalem, Fürstentum Antiochia, Grafschaft Edessa, Grafschaft Tripolis
(Abschnitt des Dreißigjährigen Krieges): Böhmisch-Pfälzischer Krieg, Dänisch-Niedersächsischer Krieg, Schwedischer Krieg, Schwedisch-Französischer Krieg
(Unternehmerfamilie): Fugger, Welser, Medici, Rothschild, Krupp, Thyssen
(Versammlung der deutschen Geschichte): Frankfurter Nationalversammlung=Paulskirchenparlament, Vorparlament, Weimarer Nationalversammlung, Parlamentarischer Rat, Reichsrätekongress
(Partei des Kaiserreichs): Nationalliberale, Deutschkonservative, Freikonservative, Fortschrittspartei, Zentrum, Sozialdemokraten
(Organisation der Arbeiterbewegung): Allgemeiner Deutscher Arbeiterverein=ADAV, Sozialdemokratische Arbeiterpartei=SDAP, Bund der Kommunisten, Spartakusbund, Komintern
(Volk der Habsburgermonarchie): Deutsche, Ungarn, Tschechen, Polen, Slowaken, Kroaten, Serben, Slowenen, Rumänen, Ruthenen, Italiener
(europäisches Volk): Deutsche, Franzosen, Engländer, Spanier, Portugiesen, Niederländer, Italiener, Russen, Dänen, Iren
(Volk Vorderasiens): Araber, Türken, Kurden, Perser, Armenier, Palästinenser, Israelis
(Schritt zum Zweiten Weltkrieg): Wiedereinführung der Wehrpflicht, Rheinlandbesetzung, Anschluss Österreichs, Münchner Abkommen, Hitler-Stalin-Pakt, Überfall auf Polen
Vernichtungslager: Auschwitz-Birkenau, Treblinka, Sobibor, Belzec, Kulmhof=Chełmno
(militärischer Rang): General, Oberst, Major, Hauptmann, Leutnant, Feldwebel, Gefreiter, Admiral
(Kampagne in China): Langer Marsch, Großer Sprung nach vorn, Kulturrevolution, Hundert-Blumen-Bewegung
Abrüstungsvertrag: SALT, START, INF-Vertrag, ABM-Vertrag, KSE-Vertrag
(Betriebsform der DDR): Volkseigener Betrieb=VEB, Landwirtschaftliche Produktionsgenossenschaft=LPG, Produktionsgenossenschaft des Handwerks=PGH
(historische Hilfswissenschaft): Numismatik, Heraldik, Genealogie, Paläografie=Paläographie, Diplomatik, Epigraphik, Chronologie
Kalender: julianischer Kalender, gregorianischer Kalender, islamischer Kalender, jüdischer Kalender, Revolutionskalender
(Art eines historischen Ereignisses): Krieg, Revolution, Aufstand=Revolte=Rebellion, Putsch=Staatsstreich, Reform, Friedensschluss, Hungersnot, Seuche=Epidemie, Wirtschaftskrise, Krönung, Attentat, Streik
(militärische Handlung): Schlacht, Belagerung, Invasion=Einmarsch, Blockade, Rückzug, Kapitulation, Waffenstillstand, Mobilmachung, Besetzung=Besatzung, Luftangriff
Eroberung: Rückeroberung
Krieg: Weltkrieg, Bürgerkrieg, Religionskrieg=Glaubenskrieg, Unabhängigkeitskrieg, Erbfolgekrieg, Kolonialkrieg
Weltkrieg: Erster Weltkrieg, Zweiter Weltkrieg
(Träger von Macht): König, Kaiser, Papst, Herzog, Graf, Bischof, Kurfürst, Sultan, Zar, Präsident, Kanzler, Konsul, Statthalter, Pharao, Kalif
Bischof: Erzbischof
Fürst: Kurfürst, Herzog, Landgraf, Markgraf
(gesellschaftliche Gruppe der Geschichte): Adliger=Adeliger, Bauer, Handwerker, Kaufmann=Händler, Geistlicher=Kleriker, Sklave, Soldat, Beamter, Gelehrter, Lohnarbeiter, Bettler, Bankier
Bauer=Landwirt: Kleinbauer, Großbauer, Leibeigener, Pächter
Soldat: Söldner, Offizier, Legionär, Wehrpflichtiger
Adel=Aristokratie: Hochadel, niederer Adel
(politisches Gebilde): Königreich, Kaiserreich, Fürstentum, Stadtstaat, Republik, Kolonie, Provinz, Grafschaft, Bistum, Kalifat
Streitkräfte=Militär: Heer, Flotte=Marine, Luftwaffe
(Strafe der Geschichte): Hinrichtung=Todesstrafe, Verbannung=Exil, Folter, Reichsacht, Kirchenbann=Exkommunikation, Enteignung, Kerker, Zwangsarbeit
(hoheitliche Anordnung): Edikt, Dekret=Erlass, Bulle, Privileg, Manifest, Charta
(langfristige Entwicklung): Industrialisierung, Kolonisation=Kolonisierung, Christianisierung=Missionierung, Urbanisierung=Verstädterung, Säkularisierung, Demokratisierung, Globalisierung, Entkolonialisierung=Dekolonisation, Zentralisierung, Aufrüstung
(Phase eines Reiches): Gründung, Aufstieg, Blütezeit, Niedergang, Teilung, Untergang=Zusammenbruch
(Wirtschaftsweise der Geschichte): Ackerbau, Viehzucht, Jagd, Handwerk, Handel, Bergbau, Fischfang
Handel: Seehandel, Landhandel
Handel: Sklavenhandel, Gewürzhandel, Salzhandel, Tuchhandel, Getreidehandel
(Vereinigung im Mittelalter): Gilde, Zunft, Orden, Städtebund, Universität
(Bauwerk der Geschichte): Festung, Tempel, Palast, Kirche, Kloster, Stadtmauer, Grab=Grabmal, Rathaus, Aquädukt, Theater, Hafen
Festung: Burg, Zitadelle
(Missstand der Kirche): Ablasshandel=Ablass, Ämterkauf=Simonie, Nepotismus=Vetternwirtschaft
(Seite im Weltkrieg): Alliierte=Siegermächte, Achsenmächte, Mittelmächte, neutrale Staaten
(Angehöriger eines Volkes): Brite, Franzose, Deutscher, Spanier, Italiener, Russe, Amerikaner=US-Amerikaner, Niederländer, Portugiese, Schweizer, Grieche, Japaner, Chinese
(Bürger einer Polis): Athener, Spartaner, Thebaner, Korinther
(Losung der Französischen Revolution): Freiheit, Gleichheit, Brüderlichkeit
(Zeitalter Europas): Antike=Altertum, Mittelalter, Renaissance, Reformation, Aufklärung=Aufklärungsepoche, Industrialisierung, Imperialismus, Kalter Krieg
(Reich der Geschichte): Römisches Reich=Imperium Romanum, Byzantinisches Reich=Byzanz=Oströmisches Reich, Frankenreich=Fränkisches Reich, Heiliges Römisches Reich, Osmanisches Reich, Perserreich, Habsburgermonarchie, Preußen, Sowjetunion=UdSSR, Britisches Empire, Mongolenreich
(Volk der Geschichte): Römer, Griechen, Germanen, Kelten, Perser, Ägypter, Araber, Slawen, Hunnen, Wikinger, Mongolen, Etrusker, Phönizier, Osmanen
(politische Richtung der Geschichte): Nationalsozialisten=Nazis, Kommunisten, Sozialdemokraten, Liberale, Konservative, Monarchisten, Anarchisten
(Mittel der Herrschaft): Zensur, Propaganda, Terror, Geheimpolizei, Bürokratie, stehendes Heer, Heiratspolitik
(Last der Bevölkerung): Steuer, Frondienst, Zehnt, Wehrdienst, Tribut, Einquartierung, Zoll
(Folge eines Krieges): Reparation, Gebietsabtretung, Vertreibung, Besatzung, Hungersnot, Inflation, Kriegsgefangenschaft, Demontage
(Forderung einer Revolution): Verfassung, Pressefreiheit, Wahlrecht, nationale Einheit, Bodenreform, Volksbewaffnung
(Ausrüstung eines Kriegers): Schwert, Lanze, Bogen, Schild, Helm, Rüstung, Armbrust, Gewehr, Kanone
(Neuerung der Geschichte): Buchdruck, Kompass, Schießpulver=Schwarzpulver, Dampfmaschine, Eisenbahn, Telegraf, Rad, Schrift, Pflug, Papier
(Reisender der Neuzeit): Entdecker, Missionar, Kaufmann, Siedler=Kolonist, Pirat, Pilger
Reichsstand=Reichsstände: Kurfürst, Reichsfürst, Reichsstadt, Reichsgraf
`;
