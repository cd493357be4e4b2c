import type { SubjectTaxonomy } from '../Taxonomy';

export const COMPUTING: SubjectTaxonomy = `
Informatik: theoretische Informatik, praktische Informatik, technische Informatik, angewandte Informatik
(Teil eines Computersystems): Hardware, Software
Computer=Rechner: Personal Computer=PC, Laptop=Notebook, Tablet, Smartphone, Server, Großrechner=Mainframe, Supercomputer, Mikrocontroller
(früher Computer): Z3, ENIAC, Colossus, Analytical Engine, UNIVAC
Hardware: Prozessor=CPU=Hauptprozessor, Arbeitsspeicher=RAM=Hauptspeicher, Festplatte=HDD, Grafikkarte, Hauptplatine=Mainboard, Netzteil, Netzwerkkarte, Soundkarte
(Teil der Von-Neumann-Architektur): Rechenwerk=ALU, Steuerwerk=Leitwerk, Speicherwerk, Eingabewerk, Ausgabewerk, Bus=Bussystem
Bus: Datenbus, Adressbus, Steuerbus
Speicher: Register, Cache, Arbeitsspeicher, Festwertspeicher=ROM, Massenspeicher
Massenspeicher=Datenträger: Festplatte, SSD, USB-Stick, DVD, CD, Diskette, Magnetband, Speicherkarte
Peripheriegerät: Eingabegerät, Ausgabegerät
Eingabegerät: Tastatur, Maus, Scanner, Mikrofon, Touchscreen, Webcam
Ausgabegerät: Bildschirm=Monitor, Drucker, Lautsprecher, Beamer, Plotter
(Schritt des EVA-Prinzips): Eingabe, Verarbeitung, Ausgabe
Schnittstelle: USB, HDMI, Bluetooth, SATA, PCI Express
Speichereinheit: Bit, Byte, Kilobyte, Megabyte, Gigabyte, Terabyte
Zahlensystem: Binärsystem=Dualsystem=Zweiersystem, Dezimalsystem=Zehnersystem, Hexadezimalsystem, Oktalsystem
Code: ASCII, Unicode, Morsecode, Huffman-Code, Gray-Code, QR-Code
Logikgatter=Gatter: UND-Gatter=AND-Gatter, ODER-Gatter=OR-Gatter, NICHT-Gatter=Inverter, NAND-Gatter, NOR-Gatter, XOR-Gatter
(digitale Schaltung): Flipflop, Halbaddierer, Volladdierer, Multiplexer, Decoder, Schieberegister
Software: Betriebssystem, Anwendungsprogramm=Anwendungssoftware=App, Treiber=Gerätetreiber, Firmware, Middleware
Betriebssystem: Windows, Linux, macOS, Unix, Android, iOS, MS-DOS
(Teil eines Betriebssystems): Kernel=Betriebssystemkern, Dateisystem, Shell, Scheduler, Speicherverwaltung
Anwendungsprogramm: Textverarbeitung, Tabellenkalkulation, Browser=Webbrowser, Bildbearbeitung, Präsentationsprogramm, E-Mail-Programm
Browser: Firefox, Chrome, Safari, Edge, Internet Explorer
(Lizenzmodell): Open Source=freie Software, proprietäre Software, Freeware, Shareware
(Einheit der Ausführung): Prozess, Thread, Interrupt
(Synchronisationsmittel): Semaphor, Mutex, Spinlock, Barriere
Programmiersprache: Java, Python, C, C++, C#, JavaScript, PHP, Ruby, Haskell, Prolog, Lisp, Fortran, COBOL, BASIC, Rust, Scratch
Programmiersprache: Maschinensprache=Maschinencode, Assemblersprache, Hochsprache=höhere Programmiersprache
(Beschreibungssprache): HTML, XML, CSS, JSON, LaTeX, Markdown, SQL
Programmierparadigma: objektorientierte Programmierung=OOP, funktionale Programmierung, prozedurale Programmierung, logische Programmierung
Programmierwerkzeug: Compiler, Interpreter, Assembler, Linker, Debugger, Editor
(Phase der Übersetzung): lexikalische Analyse, Syntaxanalyse, semantische Analyse, Codeerzeugung, Optimierung
Datentyp: Integer=Ganzzahl, Gleitkommazahl=Fließkommazahl=Float, Boolean=Wahrheitswert, Zeichenkette=String, Zeichen=Char, Zeiger=Pointer
Datenstruktur: Array, Liste, Stapel=Stack=Kellerspeicher, Warteschlange=Queue, Baum, Graph, Hashtabelle, Heap
Baum: AVL-Baum, B-Baum, Rot-Schwarz-Baum, Trie
(Teil eines Baumes): Wurzel, Blatt, innerer Knoten, Kante
Traversierung: Preorder, Inorder, Postorder, Levelorder
Kontrollstruktur: Sequenz, Verzweigung=bedingte Anweisung, Schleife, Sprung
Schleife: For-Schleife=Zählschleife, While-Schleife, Do-While-Schleife
(Art der Wiederholung): Rekursion, Iteration
(Element eines Programms): Variable, Konstante, Funktion, Parameter, Operator, Anweisung, Kommentar, Rückgabewert
(Begriff der Objektorientierung): Klasse, Objekt=Instanz, Attribut, Methode, Konstruktor, Interface
(Prinzip der Objektorientierung): Vererbung, Kapselung=Datenkapselung, Polymorphie=Polymorphismus, Abstraktion
(Beziehung zwischen Klassen): Assoziation, Aggregation, Komposition, Generalisierung
Entwurfsmuster: Singleton, Beobachter=Observer, Fabrikmethode, Adapter, Dekorierer, Kompositum
Diagramm: Klassendiagramm, Sequenzdiagramm, Zustandsdiagramm, Anwendungsfalldiagramm, Struktogramm=Nassi-Shneiderman-Diagramm, Programmablaufplan=Flussdiagramm, ER-Diagramm
Sortierverfahren=Sortieralgorithmus: Bubblesort, Quicksort, Mergesort, Insertionsort, Selectionsort, Heapsort, Radixsort
Suchverfahren: lineare Suche=sequentielle Suche, binäre Suche, Breitensuche, Tiefensuche
Algorithmus: Dijkstra-Algorithmus, Kruskal-Algorithmus, Prim-Algorithmus, euklidischer Algorithmus, Sieb des Eratosthenes
(Entwurfsprinzip für Algorithmen): Teile und herrsche=Divide and Conquer, dynamische Programmierung, Greedy-Algorithmus, Backtracking, Brute Force
(Eigenschaft eines Algorithmus): Terminierung, Determiniertheit, Korrektheit, Effizienz, Finitheit, Ausführbarkeit
(Laufzeitfall): Best Case, Worst Case, Average Case
(Problem der Informatik): Halteproblem, Problem des Handlungsreisenden, Rucksackproblem, Erfüllbarkeitsproblem
Automat: endlicher Automat, Kellerautomat, Turingmaschine, Registermaschine
formale Sprache: reguläre Sprache, kontextfreie Sprache, kontextsensitive Sprache, rekursiv aufzählbare Sprache
(Ebene einer Sprache): Syntax, Semantik, Pragmatik
Programmfehler=Bug: Syntaxfehler, Laufzeitfehler, Logikfehler
(Phase der Softwareentwicklung): Anforderungsanalyse, Entwurf, Implementierung, Test, Wartung
Vorgehensmodell: Wasserfallmodell, V-Modell, Spiralmodell, Scrum, Kanban, Extreme Programming
Softwaretest: Modultest=Unit-Test, Integrationstest, Systemtest, Abnahmetest
(Element einer Datenbank): Tabelle=Relation, Datensatz=Tupel, Attribut=Spalte, Primärschlüssel, Fremdschlüssel, Index, Abfrage
Datenbank: relationale Datenbank, hierarchische Datenbank, objektorientierte Datenbank, Graphdatenbank
(Datenbankoperation): Selektion, Projektion, Join=Verbund, Vereinigung
Normalform: erste Normalform, zweite Normalform, dritte Normalform, Boyce-Codd-Normalform
(Eigenschaft einer Transaktion): Atomarität, Konsistenz, Isolation, Dauerhaftigkeit
Rechnernetz=Netzwerk: LAN=lokales Netz, WAN=Weitverkehrsnetz, MAN, VPN
Topologie: Sterntopologie, Ringtopologie, Bustopologie, Baumtopologie, vermaschtes Netz
Netzwerkgerät: Router, Switch, Hub, Modem, Repeater, Gateway, Access Point
(Rolle im Netzwerk): Client, Server, Proxy
Protokoll=Netzwerkprotokoll: TCP, UDP, IP=Internet Protocol, HTTP, FTP, SMTP, IMAP, POP3, DNS, DHCP, SSH, TLS
(Schicht des OSI-Modells): Bitübertragungsschicht, Sicherungsschicht, Vermittlungsschicht=Netzwerkschicht, Transportschicht, Sitzungsschicht, Darstellungsschicht, Anwendungsschicht
Adresse: IP-Adresse, MAC-Adresse, URL, E-Mail-Adresse, Portnummer
Internetdienst: World Wide Web=WWW=Web, E-Mail, Chat, Usenet, Internettelefonie=VoIP, Streaming
Übertragungsmedium: Glasfaser=Lichtwellenleiter, Kupferkabel, Funk
(Größe einer Verbindung): Bandbreite, Latenz, Paketverlust, Reichweite
Schadsoftware=Malware=Schadprogramm: Computervirus=Virus, Wurm=Computerwurm, Trojaner=trojanisches Pferd, Ransomware, Spyware, Rootkit
(Schutzziel): Vertraulichkeit, Integrität, Verfügbarkeit, Authentizität, Verbindlichkeit
(Schutzmaßnahme): Firewall, Virenscanner=Antivirenprogramm, Verschlüsselung, Datensicherung=Backup, Passwort, digitale Signatur
Verschlüsselung: symmetrische Verschlüsselung, asymmetrische Verschlüsselung=Public-Key-Verfahren, hybride Verschlüsselung
Verschlüsselungsverfahren: Caesar-Verschlüsselung=Cäsar-Chiffre, Vigenère-Chiffre, One-Time-Pad, AES, DES, RSA
Schlüssel: öffentlicher Schlüssel, privater Schlüssel
(Text der Kryptografie): Klartext, Geheimtext=Chiffretext
Dateiformat: JPEG=JPG, PNG, GIF, SVG, PDF, MP3, ZIP, CSV
Computergrafik: Rastergrafik=Pixelgrafik, Vektorgrafik
maschinelles Lernen=Machine Learning: überwachtes Lernen, unüberwachtes Lernen, bestärkendes Lernen=Reinforcement Learning
(Modell des maschinellen Lernens): neuronales Netz, Entscheidungsbaum, Support Vector Machine, lineare Regression, k-Means
(Unternehmen der Informationstechnik): Microsoft, Apple, Google, IBM, Intel, Amazon, SAP, Oracle
(Phase des Befehlszyklus): Fetch, Decode, Execute, Write-back
Register: Befehlszähler=Programmzähler, Befehlsregister, Akkumulator, Statusregister, Stapelzeiger
Prozessorarchitektur: RISC, CISC, VLIW
Rechnerarchitektur: Von-Neumann-Architektur, Harvard-Architektur
(Schalttechnik früher Rechner): Relais, Elektronenröhre, Transistor, integrierter Schaltkreis
(Teil einer Gleitkommazahl): Vorzeichen, Mantisse, Exponent
(Darstellung negativer Zahlen): Einerkomplement, Zweierkomplement, Exzesscode
(Schritt der Digitalisierung): Abtastung, Quantisierung, Codierung=Kodierung
Datenkompression: verlustfreie Kompression, verlustbehaftete Kompression
Farbmodell: RGB, CMYK, HSV
Dateisystem: FAT, NTFS, ext4, APFS, ZFS
Schedulingverfahren: Round Robin, First Come First Served=FCFS, Shortest Job First, Prioritätsscheduling
(Problem der Nebenläufigkeit): Deadlock=Verklemmung, Race Condition, Verhungern=Starvation, Livelock
Benutzerschnittstelle: grafische Benutzeroberfläche=GUI, Kommandozeile, Sprachsteuerung
Variable: lokale Variable, globale Variable
Parameterübergabe: Call by Value=Wertübergabe, Call by Reference=Referenzübergabe
Typisierung: statische Typisierung, dynamische Typisierung
(Klasse in der Vererbung): Oberklasse=Basisklasse=Superklasse, Unterklasse=Subklasse=abgeleitete Klasse
(Zugriffsprinzip): FIFO, LIFO
Graph: gerichteter Graph, ungerichteter Graph
(Darstellung eines Graphen): Adjazenzmatrix, Adjazenzliste, Inzidenzmatrix
(Teil einer Grammatik): Terminalsymbol, Nichtterminalsymbol, Startsymbol, Produktionsregel
(Qualitätsmerkmal von Software): Zuverlässigkeit, Benutzbarkeit=Usability, Wartbarkeit, Effizienz, Portabilität, Skalierbarkeit
(Rolle in Scrum): Product Owner, Scrum Master, Entwicklungsteam
(Anforderungsdokument): Lastenheft, Pflichtenheft
Datenbankmanagementsystem=DBMS: MySQL, PostgreSQL, SQLite, MongoDB, Microsoft Access
(Element des ER-Modells): Entität, Beziehung, Attribut, Kardinalität
Anomalie: Einfügeanomalie, Änderungsanomalie, Löschanomalie
Netzwerkarchitektur: Client-Server-Modell, Peer-to-Peer
Vermittlung: Paketvermittlung, Leitungsvermittlung
(Adressierungsart): Unicast, Multicast, Broadcast, Anycast
(Version des Internetprotokolls): IPv4, IPv6
(Dienstmodell der Cloud): Infrastructure as a Service=IaaS, Platform as a Service=PaaS, Software as a Service=SaaS
Cyberangriff: Phishing, Denial of Service=DoS, Man-in-the-Middle-Angriff, SQL-Injection, Brute-Force-Angriff
(Schritt der Zugangskontrolle): Identifizierung, Authentifizierung, Autorisierung
(Schicht eines neuronalen Netzes): Eingabeschicht, verdeckte Schicht, Ausgabeschicht
(Daten im maschinellen Lernen): Trainingsdaten, Validierungsdaten, Testdaten
(Lernaufgabe): Klassifikation, Regression, Clustering
Gerät=Endgerät: Smartphone, Tablet=Tabletcomputer, Laptop=Notebook, Desktop-PC, Drucker, Router, Fernseher, Spielkonsole, Kamera, Smartwatch
Mobiltelefon=Handy: Smartphone
Smartphone: iPhone, Android-Gerät
(Komponente eines Geräts): Prozessor=CPU=Mikroprozessor, Arbeitsspeicher=RAM, Festplatte, Bildschirm=Display=Monitor, Tastatur, Akku, Gehäuse, Grafikkarte, Sensor, Lautsprecher, Mikrofon, Netzteil
(Art von Software): Betriebssystem, Browser, Datenbank, Compiler, Treiber, Textverarbeitung, Computerspiel, Suchmaschine, Firewall, Tabellenkalkulation
Smartphone-Betriebssystem: Android, iOS, Windows Phone, Symbian
(Technik der Übertragung): WLAN=Wi-Fi, Bluetooth, Ethernet, USB, LTE, UMTS, GSM, DSL, NFC, Glasfaser
(Kommunikationsdienst): E-Mail=Internet-E-Mail, SMS, Chat, Telefonie, World Wide Web=WWW, Usenet, Videokonferenz, Fax, Streaming
(Bedrohung im Netz): Spam, Schadsoftware=Schadprogramm=Malware, Phishing, Identitätsdiebstahl, Denial of Service
(Operation mit Daten): Speicherung, Übertragung, Verschlüsselung, Entschlüsselung, Kompression, Sortierung, Suche, Löschung, Eingabe, Ausgabe
(Leistungsmerkmal eines Systems): Rechenleistung, Speicherkapazität, Übertragungsrate=Datenrate=Übertragungskapazität, Taktfrequenz, Auflösung, Stromverbrauch=Energieverbrauch, Latenz, Zuverlässigkeit
(Dateneinheit): Datei, Verzeichnis=Ordner, Datensatz, Datenpaket, Tabelle, Byte
(Kennung im Netz): Domain, IP-Adresse, URL, E-Mail-Adresse, MAC-Adresse, Port
Unternehmen: Samsung, Apple, Google, Microsoft, Sony, HTC, LG, Nokia, IBM, Intel, Huawei, Motorola, Amazon
(Bedienelement): Schaltfläche=Button, Menü, Fenster, Symbolleiste, Textfeld
(Gebiet der Informatik): künstliche Intelligenz=KI, Kryptografie, Computergrafik, Softwaretechnik, Wirtschaftsinformatik, Bioinformatik, Robotik, Komplexitätstheorie
(App-Marktplatz): Google Play=Play Store, App Store, Microsoft Store
Programmiersprache: Java, Python, C++, JavaScript, Pascal, Fortran, COBOL, Lisp, Prolog, Haskell, PHP, BASIC, Assembler
(Tätigkeit der Softwareentwicklung): Analyse, Entwurf, Implementierung=Programmierung, Test, Dokumentation, Wartung, Fehlersuche=Debugging
(Rolle im Umgang mit Computern): Benutzer=Anwender=Nutzer, Programmierer=Entwickler, Administrator, Angreifer, Provider=Internetanbieter
(Art von Daten): Text, Bild, Audio, Video, Zahl
(Form eines Programms): Quelltext=Quellcode, Maschinencode, Bytecode, Pseudocode
(Teil eines Betriebssystems): Kernel=Betriebssystemkern, Dateisystem, Treiber=Gerätetreiber, Shell, Scheduler
Kernel: Linux-Kernel, Mikrokernel
(frühes Rechnernetz): Arpanet=ARPANET, Usenet, NSFNET, Bildschirmtext
`;
