import type { SubjectTaxonomy } from '../Taxonomy';

export const ECONOMICS: SubjectTaxonomy = `
Wirtschaftswissenschaft: Volkswirtschaftslehre=VWL=Nationalökonomie, Betriebswirtschaftslehre=BWL
Volkswirtschaftslehre: Mikroökonomie=Mikroökonomik, Makroökonomie=Makroökonomik, Finanzwissenschaft, Ökonometrie
Produktionsfaktor: Arbeit, Boden, Kapital, Wissen
(betrieblicher Produktionsfaktor): Betriebsmittel, Werkstoff, ausführende Arbeit, dispositiver Faktor
Werkstoff: Rohstoff, Hilfsstoff, Betriebsstoff
Wirtschaftssubjekt: Haushalt=privater Haushalt, Unternehmen=Unternehmung=Firma, Staat, Ausland, Bank=Kreditinstitut
Marktteilnehmer: Anbieter, Nachfrager
(Glied der Handelskette): Hersteller=Produzent, Großhändler, Einzelhändler, Verbraucher=Konsument, Zulieferer
Stakeholder=Anspruchsgruppe: Kunde, Lieferant, Mitarbeiter, Eigentümer=Anteilseigner, Gläubiger, Konkurrent=Wettbewerber
(Partei am Arbeitsmarkt): Arbeitgeber, Arbeitnehmer, Gewerkschaft, Betriebsrat, Arbeitgeberverband
Wirtschaftssektor: Primärsektor=primärer Sektor, Sekundärsektor=sekundärer Sektor=Industriesektor, Tertiärsektor=tertiärer Sektor=Dienstleistungssektor, Quartärsektor
Wirtschaftszweig=Branche: Landwirtschaft, Bergbau, Industrie, Handwerk, Handel, Baugewerbe, Tourismus, Verkehr, Finanzwirtschaft
Bedürfnis: Existenzbedürfnis=Grundbedürfnis, Kulturbedürfnis, Luxusbedürfnis
Gut: Konsumgut, Investitionsgut=Produktionsgut
Gut: Gebrauchsgut, Verbrauchsgut
Gut: öffentliches Gut, privates Gut, Allmendegut, Klubgut=Clubgut
Gut: Substitutionsgut, Komplementärgut, inferiores Gut, Luxusgut
ökonomisches Prinzip: Minimalprinzip, Maximalprinzip
Wirtschaftsordnung=Wirtschaftssystem: Marktwirtschaft, Planwirtschaft=Zentralverwaltungswirtschaft, Subsistenzwirtschaft
Marktwirtschaft: freie Marktwirtschaft, soziale Marktwirtschaft, sozialistische Marktwirtschaft
Wirtschaftstheorie: Merkantilismus, Physiokratie, klassische Nationalökonomie, Marxismus, Neoklassik, Keynesianismus, Monetarismus, Ordoliberalismus, Österreichische Schule
Marktform: Monopol, Oligopol, Polypol, Monopson=Nachfragemonopol
Markt: Gütermarkt, Arbeitsmarkt, Kapitalmarkt, Geldmarkt, Devisenmarkt, Immobilienmarkt
(Marktgröße): Angebot, Nachfrage, Preis, Menge
Preis: Gleichgewichtspreis, Höchstpreis, Mindestpreis, Prohibitivpreis
(Marktlage): Angebotsüberhang=Angebotsüberschuss, Nachfrageüberhang=Nachfrageüberschuss, Marktgleichgewicht
(Wohlfahrtsmaß): Konsumentenrente, Produzentenrente, Wohlfahrtsverlust
Elastizität: Preiselastizität, Einkommenselastizität, Kreuzpreiselastizität
Kurve: Angebotskurve, Nachfragekurve, Indifferenzkurve, Budgetgerade, Phillips-Kurve=Phillipskurve, Lorenz-Kurve=Lorenzkurve, Laffer-Kurve, Transformationskurve
(Ursache von Marktversagen): externer Effekt=Externalität, Informationsasymmetrie=asymmetrische Information, Marktmacht, öffentliches Gut
Unternehmenszusammenschluss: Kartell, Konzern, Fusion, Joint Venture=Gemeinschaftsunternehmen, Konsortium
(gesamtwirtschaftliche Kennzahl): Bruttoinlandsprodukt=BIP, Bruttonationaleinkommen=Bruttosozialprodukt=BNE, Volkseinkommen, Inflationsrate=Teuerungsrate, Arbeitslosenquote, Staatsquote, Sparquote, Lohnquote, Schuldenquote
(Verwendung des Inlandsprodukts): Konsum, Investition, Staatsausgaben, Export=Ausfuhr, Import=Einfuhr, Ersparnis
(Berechnung des Inlandsprodukts): Entstehungsrechnung, Verwendungsrechnung, Verteilungsrechnung
Index: Human Development Index=HDI, Gini-Koeffizient=Gini-Index, Verbraucherpreisindex, Geschäftsklimaindex
Konjunkturphase: Aufschwung=Expansion, Hochkonjunktur=Boom, Abschwung=Rezession, Depression=Tiefphase
(wirtschaftspolitisches Ziel): Preisniveaustabilität=Preisstabilität, Vollbeschäftigung=hoher Beschäftigungsstand, Wirtschaftswachstum, außenwirtschaftliches Gleichgewicht, Verteilungsgerechtigkeit, Umweltschutz
(Preisentwicklung): Inflation=Geldentwertung, Deflation, Stagflation, Disinflation
(wirtschaftliches Problem): Inflation, Arbeitslosigkeit=Erwerbslosigkeit, Staatsverschuldung, Rezession, Armut, Fachkräftemangel
Arbeitslosigkeit: friktionelle Arbeitslosigkeit=Sucharbeitslosigkeit, saisonale Arbeitslosigkeit, konjunkturelle Arbeitslosigkeit, strukturelle Arbeitslosigkeit
Wirtschaftspolitik: Geldpolitik, Fiskalpolitik, Wettbewerbspolitik, Handelspolitik, Strukturpolitik, Arbeitsmarktpolitik, Lohnpolitik
Wirtschaftspolitik: Angebotspolitik=angebotsorientierte Wirtschaftspolitik, Nachfragepolitik=nachfrageorientierte Wirtschaftspolitik
(Eingriff in die Wirtschaftsordnung): Privatisierung, Verstaatlichung, Deregulierung, Regulierung, Subventionierung
(Instrument der Geldpolitik): Leitzins, Mindestreserve, Offenmarktgeschäft=Offenmarktpolitik, ständige Fazilität, Devisenmarktintervention
Zentralbank=Notenbank: Europäische Zentralbank=EZB, Deutsche Bundesbank=Bundesbank, Federal Reserve=Fed, Bank of England, Schweizerische Nationalbank=SNB, Oesterreichische Nationalbank, Reichsbank
Bank: Zentralbank, Sparkasse, Genossenschaftsbank, Investmentbank, Bausparkasse, Privatbank
Geldfunktion: Tauschmittel=Zahlungsmittel, Recheneinheit=Wertmaßstab, Wertaufbewahrungsmittel
Geld: Bargeld, Buchgeld=Giralgeld, Warengeld, Kryptowährung
Bargeld: Münze, Banknote=Geldschein
Währung: Euro, US-Dollar=Dollar, Schweizer Franken, Pfund Sterling, Yen, Renminbi=Yuan, Rubel, Deutsche Mark=D-Mark, Schilling, Reichsmark, Rentenmark
(Zahlungsart): Barzahlung, Überweisung, Lastschrift, Scheck, Kreditkarte, Debitkarte
(Änderung des Wechselkurses): Aufwertung, Abwertung
Wechselkurs: fester Wechselkurs, flexibler Wechselkurs
(Teil der Zahlungsbilanz): Handelsbilanz, Dienstleistungsbilanz, Kapitalbilanz, Devisenbilanz, Übertragungsbilanz
Handelspolitik: Freihandel, Protektionismus, Autarkie
Handelshemmnis: Zoll, Importquote=Einfuhrkontingent, Embargo, Exportsubvention
Kostenvorteil: absoluter Kostenvorteil, komparativer Kostenvorteil
Abgabe: Steuer, Gebühr, Beitrag
Steuer: Einkommensteuer, Umsatzsteuer=Mehrwertsteuer, Körperschaftsteuer, Gewerbesteuer, Grundsteuer, Erbschaftsteuer=Erbschaftssteuer, Vermögensteuer=Vermögenssteuer, Energiesteuer, Tabaksteuer, Kirchensteuer
Steuer: direkte Steuer, indirekte Steuer
Sozialversicherung: Krankenversicherung, Rentenversicherung=Pensionsversicherung, Arbeitslosenversicherung, Pflegeversicherung, Unfallversicherung
Sozialleistung: Arbeitslosengeld, Sozialhilfe, Bürgergeld, Kindergeld, Elterngeld, Wohngeld, BAföG, Krankengeld
(Finanzierung der Rente): Umlageverfahren, Kapitaldeckungsverfahren
(Prinzip der sozialen Sicherung): Versicherungsprinzip, Fürsorgeprinzip, Versorgungsprinzip, Solidarprinzip, Äquivalenzprinzip
Einkommen: Lohn=Arbeitsentgelt, Zins, Miete, Pacht, Dividende, Rente
Lohn: Zeitlohn, Akkordlohn, Prämienlohn
Lohn: Bruttolohn, Nettolohn
Lohn: Nominallohn, Reallohn
Arbeitskampf: Streik, Aussperrung
Beschäftigungsform: Vollzeit, Teilzeit, Minijob, Leiharbeit=Zeitarbeit, Selbstständigkeit, Kurzarbeit
Geldanlage: Aktie, Anleihe=Obligation=Schuldverschreibung, Investmentfonds=Fonds, Immobilie, Sparbuch, Festgeld, Derivat, Gold
Derivat: Option, Future, Swap, Forward
Aktie: Stammaktie, Vorzugsaktie
Aktienindex: DAX, Dow Jones, Nikkei, ATX, SMI, Euro Stoxx 50
(Ziel der Geldanlage): Rendite=Rentabilität, Sicherheit, Liquidität
Kredit=Darlehen: Ratenkredit, Dispositionskredit=Kontokorrentkredit, Hypothekendarlehen, Lieferantenkredit
Finanzierung: Eigenfinanzierung, Fremdfinanzierung
Finanzierung: Innenfinanzierung, Außenfinanzierung
Wirtschaftskrise: Weltwirtschaftskrise=Große Depression, Finanzkrise=Weltfinanzkrise, Eurokrise, Ölkrise, Asienkrise, Dotcom-Blase, Gründerkrach
Rechtsform: Einzelunternehmen, Personengesellschaft, Kapitalgesellschaft, Genossenschaft
Rechtsform: Aktiengesellschaft=AG, Gesellschaft mit beschränkter Haftung=GmbH, offene Handelsgesellschaft=OHG, Kommanditgesellschaft=KG, Gesellschaft bürgerlichen Rechts=GbR, Genossenschaft, Einzelunternehmen
Personengesellschaft: OHG, KG, GbR
Kapitalgesellschaft: AG, GmbH, KGaA
(Organ einer Gesellschaft): Vorstand, Aufsichtsrat, Hauptversammlung, Geschäftsführer, Gesellschafterversammlung
Gesellschafter: Komplementär, Kommanditist, Aktionär, stiller Gesellschafter
(betriebliche Funktion): Beschaffung=Einkauf, Produktion=Fertigung, Absatz=Vertrieb, Finanzierung, Personalwesen, Rechnungswesen, Logistik, Forschung und Entwicklung
(Aufgabe des Managements): Planung, Organisation, Führung, Kontrolle
Aufbauorganisation: Einliniensystem, Mehrliniensystem, Stabliniensystem, Matrixorganisation, Spartenorganisation
Fertigungsart: Einzelfertigung, Serienfertigung, Sortenfertigung, Massenfertigung
(Instrument des Marketings): Produktpolitik, Preispolitik, Distributionspolitik, Kommunikationspolitik
Kommunikationspolitik: Werbung, Öffentlichkeitsarbeit=Public Relations, Verkaufsförderung, Sponsoring
(Phase des Produktlebenszyklus): Einführungsphase, Wachstumsphase, Reifephase, Sättigungsphase, Degenerationsphase
Preisnachlass: Rabatt, Skonto, Bonus
Kosten: Fixkosten=fixe Kosten, variable Kosten, Grenzkosten, Durchschnittskosten=Stückkosten, Opportunitätskosten, Transaktionskosten
Kosten: Einzelkosten, Gemeinkosten
Kostenrechnung: Kostenartenrechnung, Kostenstellenrechnung, Kostenträgerrechnung
(Erfolgsgröße): Umsatz=Erlös, Gewinn=Profit, Verlust, Kosten, Deckungsbeitrag, Cashflow
(Stromgröße des Rechnungswesens): Einzahlung, Auszahlung, Einnahme, Ausgabe, Ertrag, Aufwand
(betriebliche Kennzahl): Produktivität, Wirtschaftlichkeit, Rentabilität, Liquidität, Eigenkapitalquote, Marktanteil
(Teil des Jahresabschlusses): Bilanz, Gewinn- und Verlustrechnung=GuV, Anhang, Kapitalflussrechnung
(Bilanzposten): Anlagevermögen, Umlaufvermögen, Eigenkapital, Fremdkapital, Rechnungsabgrenzungsposten
(Einzelposten der Bilanz): Forderung, Verbindlichkeit, Rückstellung, Rücklage, Vorrat, Sachanlage
(Seite der Bilanz): Aktiva=Aktivseite, Passiva=Passivseite
Abschreibung: lineare Abschreibung, degressive Abschreibung, Leistungsabschreibung
Standortfaktor: harter Standortfaktor, weicher Standortfaktor
Standortfaktor: Verkehrsanbindung, Lohnniveau, Steuerbelastung, Rohstoffvorkommen, Absatzmarkt, Lebensqualität
Kapital: Sachkapital=Realkapital, Geldkapital, Humankapital
Investition: Ersatzinvestition, Erweiterungsinvestition, Rationalisierungsinvestition
Investitionsrechnung: Kostenvergleichsrechnung, Gewinnvergleichsrechnung, Amortisationsrechnung, Kapitalwertmethode, Annuitätenmethode
(Grenzgröße): Grenznutzen, Grenzkosten, Grenzerlös, Grenzertrag=Grenzprodukt
(Wirkung einer Preisänderung): Einkommenseffekt, Substitutionseffekt
(Funktion des Preises): Signalfunktion, Lenkungsfunktion=Allokationsfunktion, Ausgleichsfunktion, Auslesefunktion
(Aufgabe der Finanzpolitik): Allokation, Distribution=Umverteilung, Stabilisierung
Konjunkturindikator: Frühindikator, Präsenzindikator, Spätindikator
Geldpolitik: expansive Geldpolitik, restriktive Geldpolitik=kontraktive Geldpolitik
Zins: Nominalzins, Realzins, Effektivzins
Währungssystem: Goldstandard, Bretton-Woods-System, Europäisches Währungssystem=EWS
(Instrument der Umweltpolitik): Ökosteuer, Emissionshandel=Zertifikatehandel, Auflage, Subvention
Versicherung: Haftpflichtversicherung, Lebensversicherung, Hausratversicherung, Berufsunfähigkeitsversicherung, Rechtsschutzversicherung
(Säule der Altersvorsorge): gesetzliche Rente, betriebliche Altersvorsorge, private Altersvorsorge
Wettbewerbsstrategie: Kostenführerschaft, Differenzierung, Nischenstrategie
Wachstumsstrategie: Marktdurchdringung, Marktentwicklung, Produktentwicklung, Diversifikation
(Feld der Portfolioanalyse): Star, Cash Cow, Question Mark, Poor Dog
(Marktkennzahl): Marktpotenzial, Marktvolumen, Marktanteil, Absatzvolumen
(Buch der Buchführung): Grundbuch=Journal, Hauptbuch, Nebenbuch, Inventar
(Seite eines Kontos): Soll, Haben
Konto: Bestandskonto, Erfolgskonto, Privatkonto
(Bewertungsgrundsatz): Vorsichtsprinzip, Realisationsprinzip, Imparitätsprinzip, Niederstwertprinzip
(Beleg im Geschäftsverkehr): Anfrage, Angebot, Bestellung, Lieferschein, Rechnung, Mahnung
Unternehmen: Volkswagen=VW, Daimler, BMW, Siemens, Bosch, BASF, Bayer, SAP, Deutsche Bank, Deutsche Telekom, Nestlé, Novartis, Roche, UBS, OMV, Voestalpine, Toyota, Ford
Unternehmen: Kleinunternehmen, mittleres Unternehmen, Großunternehmen
Handel: Einzelhandel, Großhandel
Handel: Binnenhandel, Außenhandel
(Betriebsform des Einzelhandels): Supermarkt, Discounter, Fachgeschäft, Warenhaus=Kaufhaus, Versandhandel
(Absatzhelfer): Handelsvertreter, Kommissionär, Makler, Spediteur, Frachtführer
Freihandelsabkommen: GATT, NAFTA, CETA, TTIP, RCEP
Ratingagentur: Moody's, Standard & Poor's, Fitch
Risiko: Kreditrisiko=Ausfallrisiko, Zinsrisiko, Währungsrisiko=Wechselkursrisiko, Liquiditätsrisiko, operationelles Risiko
(Lage an der Börse): Hausse=Bullenmarkt, Baisse=Bärenmarkt
(Aufgabe des Personalwesens): Personalplanung, Personalbeschaffung, Personalauswahl, Personalentwicklung, Personalfreisetzung
Kosten: Materialkosten, Personalkosten, Raumkosten, Transportkosten, Lagerkosten, Energiekosten
(Lagerbestand): Mindestbestand=Sicherheitsbestand, Meldebestand, Höchstbestand
Fertigungsorganisation: Werkstattfertigung, Fließfertigung, Gruppenfertigung, Baustellenfertigung
(Analyseinstrument): SWOT-Analyse, ABC-Analyse, Nutzwertanalyse, Break-even-Analyse, Portfolioanalyse, Benchmarking
(volkswirtschaftliche Größe): Bruttoinlandsprodukt=BIP, Inflation=Teuerung=Preissteigerung, Arbeitslosigkeit, Konsum, Investition, Export=Ausfuhr, Import=Einfuhr, Geldmenge, Zins=Zinssatz, Wechselkurs, Staatsverschuldung, Produktivität, Kaufkraft, Steuereinnahmen, Staatsausgaben, Ersparnis
(Größe eines Unternehmens): Umsatz, Gewinn, Kosten, Absatz, Eigenkapital, Schulden=Verbindlichkeiten, Marktanteil, Liquidität, Rendite, Marktkapitalisierung=Börsenwert, Wertschöpfung, Dividende=Ausschüttung
(wirtschaftlicher Akteur): Unternehmen=Firma, Haushalt=Privathaushalt, Staat, Zentralbank, Gewerkschaft, Ausland
(Rolle in der Wirtschaft): Unternehmer, Arbeitnehmer, Verbraucher=Konsument, Anleger=Investor, Händler, Gläubiger, Schuldner, Steuerzahler=Steuerbürger, Lieferant, Führungskraft=Manager
Arbeitnehmer=Arbeitskraft: Arbeiter, Angestellter, Auszubildender
(wirtschaftliche Tätigkeit): Produktion=Herstellung=Erzeugung, Konsum=Verbrauch, Handel, Sparen, Investition, Transport, Werbung, Spekulation, Kreditvergabe, Lagerung
Wirtschaftszweig=Branche=Wirtschaftsbereich: Landwirtschaft, Bergbau, Baugewerbe=Bauwirtschaft, Handel, Tourismus, Automobilindustrie, chemische Industrie, Maschinenbau, Textilindustrie, Bankwesen, Energiewirtschaft, Gesundheitswesen
(Zahlung): Lohn=Arbeitsentgelt, Steuer, Zins, Miete, Dividende, Rente=Pension, Subvention, Zoll, Gebühr, Prämie, Kaufpreis
(Vermögenswert): Aktie, Anleihe, Immobilie, Bargeld, Gold, Patent, Spareinlage, Maschine, Forderung
Wertpapier: Aktie, Anleihe, Pfandbrief, Wechsel, Scheck
Anleihe: Unternehmensanleihe, Staatsanleihe
Börse: Wertpapierbörse, Warenbörse, Devisenbörse
Börse: Präsenzbörse=Parkettbörse, Computerbörse
Finanzmarkt: Kapitalmarkt, Geldmarkt, Devisenmarkt
Preisindex: BIP-Deflator, Verbraucherpreisindex, Erzeugerpreisindex
Preis: Marktpreis, Mindestpreis, Höchstpreis
(Saldo): Überschuss, Defizit=Fehlbetrag
Gut=Wirtschaftsgut: Ware=Sachgut, Dienstleistung
(Grundbegriff des Wirtschaftens): Knappheit, Bedürfnis, Nutzen, Anreiz, Wettbewerb=Konkurrenz, Arbeitsteilung, Tausch, Risiko, Privateigentum
(Werttheorie): Produktionskostentheorie, Grenznutzentheorie, Nachfragetheorie
(Lage der Wirtschaft): Wachstum=Wirtschaftswachstum, Stagnation, Rezession
Steuer: Einkommensteuer, Umsatzsteuer=Mehrwertsteuer, Körperschaftsteuer, Gewerbesteuer, Grundsteuer, Erbschaftsteuer=Erbschaftssteuer, Vermögensteuer, Tabaksteuer, Energiesteuer, Kirchensteuer
(Eingriff des Staates): Subvention, Zoll, Mindestlohn, Steuersenkung, Verstaatlichung, Privatisierung, Preiskontrolle, Deregulierung, Umverteilung, Konjunkturprogramm
(Einfluss auf Angebot und Nachfrage): Preis, Einkommen, Präferenz, Produktionskosten, Technologie, Erwartung, Werbung
(Bereich eines Unternehmens): Beschaffung=Einkauf, Produktion=Fertigung, Marketing, Finanzierung, Personalwesen, Rechnungswesen, Logistik, Forschung und Entwicklung
(Finanzinstitution): Geschäftsbank, Zentralbank=Notenbank, Börse, Versicherung, Investmentfonds, Ratingagentur, Bausparkasse
Rohstoff: Erdöl, Erdgas, Kohle, Eisenerz, Kupfer, Gold, Holz, Baumwolle, Weizen, Kaffee, Kautschuk
(Maß des Wohlstands): Pro-Kopf-Einkommen, Lebenserwartung, Gini-Koeffizient, Index der menschlichen Entwicklung=HDI, Armutsquote
(Stufe der Wertschöpfung): Rohstoff, Vorleistung=Vorprodukt, Endprodukt
`;
