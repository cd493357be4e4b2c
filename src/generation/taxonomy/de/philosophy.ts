import type { SubjectTaxonomy } from '../Taxonomy';

export const PHILOSOPHY: SubjectTaxonomy = `
Philosophie: Logik, Ethik=Moralphilosophie, Metaphysik, Erkenntnistheorie=Epistemologie, Ästhetik, Sprachphilosophie, politische Philosophie, Wissenschaftstheorie, Naturphilosophie, Rechtsphilosophie, Religionsphilosophie, Philosophie des Geistes
(antike Philosophenschule): Stoa=Stoizismus, Epikureismus, Kynismus, Skeptizismus, Platonismus, Sophistik, Peripatos=Aristotelismus
(antiker Philosoph nach Schule): Vorsokratiker, Sophist, Stoiker, Epikureer, Kyniker, Skeptiker, Neuplatoniker
(philosophische Strömung): Rationalismus, Empirismus, Idealismus, Materialismus, Positivismus, Pragmatismus, Existenzialismus=Existentialismus=Existenzphilosophie, Phänomenologie, Hermeneutik, analytische Philosophie, Nihilismus, Strukturalismus, Scholastik, Skeptizismus
(Position zur Zahl der Substanzen): Monismus, Dualismus, Pluralismus
(Position zum Leib-Seele-Problem): Substanzdualismus, Identitätstheorie, Funktionalismus, Epiphänomenalismus, Panpsychismus, Okkasionalismus
(Position im Universalienstreit): Realismus, Nominalismus, Konzeptualismus
(Position zur Willensfreiheit): Determinismus, Indeterminismus, Kompatibilismus, Fatalismus
Wahrheitstheorie: Korrespondenztheorie, Kohärenztheorie, Konsenstheorie, Redundanztheorie
Erkenntnisvermögen: Sinnlichkeit, Verstand, Vernunft, Urteilskraft, Einbildungskraft
(Erkenntnisquelle): Erfahrung, Vernunft, Intuition, Offenbarung, Überlieferung
(Art des Fürwahrhaltens): Wissen, Glaube, Meinung, Zweifel
Urteil: analytisches Urteil, synthetisches Urteil
(Grundbegriff der Metaphysik): Substanz, Akzidens=Akzidenz, Form, Materie, Wesen=Essenz, Existenz
(Bestandteil des Menschen): Körper=Leib, Seele, Geist
(Kategorie): Quantität, Qualität, Relation, Modalität
(Modalität): Möglichkeit, Wirklichkeit, Notwendigkeit
Ursache: Stoffursache=causa materialis, Formursache=causa formalis, Wirkursache=causa efficiens, Zweckursache=causa finalis
(Element der Antike): Feuer, Wasser, Luft, Erde
(Schritt der Dialektik): These, Antithese, Synthese
Schlussverfahren: Deduktion, Induktion, Abduktion, Analogieschluss
(Teil eines Arguments): Prämisse, Konklusion=Schlussfolgerung
Fehlschluss: Zirkelschluss, naturalistischer Fehlschluss, Strohmann-Argument, Argumentum ad hominem, falsches Dilemma
(Prüfung einer Theorie): Verifikation, Falsifikation
Ethik: normative Ethik, deskriptive Ethik, Metaethik
(ethische Theorie): Utilitarismus, Pflichtethik=Deontologie=deontologische Ethik, Tugendethik, Diskursethik, Kontraktualismus=Vertragstheorie, Mitleidsethik
Ethik: Gesinnungsethik, Verantwortungsethik
Utilitarismus: Handlungsutilitarismus, Regelutilitarismus, Präferenzutilitarismus
(Bereichsethik): Medizinethik, Tierethik, Umweltethik, Wirtschaftsethik, Technikethik, Medienethik
(Position der Umweltethik): Anthropozentrismus, Pathozentrismus, Biozentrismus, Holismus
Imperativ: kategorischer Imperativ, hypothetischer Imperativ
(Beweggrund des Handelns): Pflicht, Neigung, Mitleid, Eigennutz
(Bestimmung des Willens): Autonomie=Selbstbestimmung, Heteronomie=Fremdbestimmung
Tugend: Weisheit, Gerechtigkeit, Tapferkeit, Besonnenheit=Mäßigung, Glaube, Hoffnung, Nächstenliebe, Demut
Todsünde: Hochmut, Geiz=Habgier, Wollust, Zorn, Völlerei, Neid, Trägheit
Gerechtigkeit: Leistungsgerechtigkeit, Bedarfsgerechtigkeit, Chancengerechtigkeit, Generationengerechtigkeit, Tauschgerechtigkeit
Freiheit: Willensfreiheit, Handlungsfreiheit
(Zustand der Vertragstheorie): Naturzustand, Gesellschaftszustand
(Gleichnis Platons): Höhlengleichnis, Sonnengleichnis, Liniengleichnis
Gedankenexperiment: Trolley-Problem, Schleier des Nichtwissens, Gehirn im Tank, Chinesisches Zimmer, Schiff des Theseus
(philosophisches Werk): Politeia, Nikomachische Ethik, Leviathan, Kritik der reinen Vernunft, Kritik der praktischen Vernunft, Kritik der Urteilskraft, Phänomenologie des Geistes, Das Kapital, Also sprach Zarathustra, Sein und Zeit, Tractatus logico-philosophicus, Summa theologiae
Gottesbeweis: ontologischer Gottesbeweis, kosmologischer Gottesbeweis, teleologischer Gottesbeweis, moralischer Gottesbeweis
(Haltung zur Gottesfrage): Monotheismus, Polytheismus, Pantheismus, Deismus, Atheismus, Agnostizismus, Animismus
Religion: Christentum, Islam, Judentum, Hinduismus, Buddhismus, Sikhismus, Daoismus=Taoismus, Konfuzianismus, Shintō=Shintoismus, Jainismus, Zoroastrismus
(Anhänger einer Religion): Christ, Muslim=Moslem, Jude, Hindu, Buddhist, Sikh
Christentum: Katholizismus, Protestantismus, Orthodoxie, Anglikanismus
Kirche: katholische Kirche=römisch-katholische Kirche, evangelische Kirche, orthodoxe Kirche, anglikanische Kirche, koptische Kirche
Christ: Katholik, Protestant, Orthodoxer, Anglikaner
Protestant: Lutheraner, Calvinist=Reformierter, Täufer=Wiedertäufer, Baptist, Methodist, Quäker
Muslim: Sunnit, Schiit, Alevit, Charidschit
Buddhismus: Theravada, Mahayana, Vajrayana
(jüdische Gruppe der Antike): Pharisäer, Sadduzäer, Essener, Zeloten
heilige Schrift: Bibel, Koran, Tora=Thora, Talmud, Veda=Veden, Bhagavad Gita, Pali-Kanon
(Teil der Bibel): Altes Testament, Neues Testament
(Buch der Bibel): Genesis, Exodus, Levitikus, Deuteronomium, Psalmen, Apostelgeschichte, Römerbrief, Offenbarung des Johannes
Evangelium: Matthäusevangelium, Markusevangelium, Lukasevangelium, Johannesevangelium
Gotteshaus: Kirche, Moschee, Synagoge, Tempel, Pagode
Geistlicher: Papst, Kardinal, Bischof, Priester, Diakon, Abt, Imam, Rabbiner
Sakrament: Taufe, Eucharistie=Abendmahl=Kommunion, Firmung, Beichte=Buße, Ehe, Priesterweihe, Krankensalbung
(christliches Fest): Weihnachten, Ostern, Pfingsten, Karfreitag, Christi Himmelfahrt, Fronleichnam, Allerheiligen
(jüdisches Fest): Pessach, Jom Kippur, Chanukka, Rosch ha-Schana, Sukkot=Laubhüttenfest, Purim, Schawuot, Sabbat=Schabbat
(Säule des Islam): Schahada=Glaubensbekenntnis, Salat=Pflichtgebet, Zakat=Almosensteuer, Saum=Fasten, Haddsch=Hadsch=Pilgerfahrt
(religiöse Praxis): Gebet, Meditation, Fasten, Wallfahrt=Pilgerfahrt, Opfer, Gottesdienst
(Begriff indischer Religionen): Karma, Dharma, Samsara, Nirwana=Nirvana, Moksha, Atman, Brahman
(Ort des Jenseits): Himmel=Paradies, Hölle, Fegefeuer
(christliche Lehre): Trinität=Dreifaltigkeit=Dreieinigkeit, Erbsünde, Auferstehung, Menschwerdung=Inkarnation, Prädestination, Rechtfertigung
Konzil: Konzil von Nicäa, Konzil von Chalcedon, Konzil von Konstanz, Konzil von Trient, Erstes Vatikanisches Konzil, Zweites Vatikanisches Konzil
(griechische Gottheit): Zeus, Hera, Poseidon, Athene, Apollon=Apollo, Artemis, Aphrodite, Ares, Hermes, Hades, Dionysos, Demeter
(ägyptische Gottheit): Osiris, Isis, Horus, Amun, Anubis, Seth, Aton
(hinduistische Gottheit): Brahma, Vishnu, Shiva, Ganesha, Lakshmi, Kali
(germanische Gottheit): Odin=Wotan, Thor=Donar, Freya, Loki
(Epoche der Philosophie): Vorsokratik, Patristik, Scholastik, Renaissance-Humanismus, Aufklärung, Deutscher Idealismus, Postmoderne
(Denkweise der Antike): Mythos, Logos
(Seelenteil bei Platon): Vernunft, Mut, Begierde
(Anschauungsform): Raum, Zeit
(Gegenstand bei Kant): Ding an sich=Noumenon, Erscheinung=Phaenomenon
(Substanz bei Descartes): res cogitans, res extensa
(Pol der Erkenntnis): Subjekt, Objekt
(Begriff bei Nietzsche): Übermensch, Wille zur Macht, ewige Wiederkunft=ewige Wiederkehr, Sklavenmoral, Herrenmoral
(Lebensideal der Antike): Eudaimonie=Glückseligkeit, Ataraxie=Seelenruhe, Apatheia, Autarkie, Lust
(logischer Grundsatz): Satz der Identität, Satz vom Widerspruch, Satz vom ausgeschlossenen Dritten, Satz vom zureichenden Grund
Logik: Aussagenlogik, Prädikatenlogik, Modallogik, Syllogistik
Bedingung: notwendige Bedingung, hinreichende Bedingung
(philosophische Methode): Dialektik, Mäeutik=Hebammenkunst, methodischer Zweifel, Begriffsanalyse, Gedankenexperiment
(Entwurf einer Gesellschaft): Utopie, Dystopie
(ethische Streitfrage): Sterbehilfe, Schwangerschaftsabbruch=Abtreibung, Todesstrafe, Tierversuch, Organspende, Klonen
(Prinzip der Medizinethik): Autonomie, Nichtschaden, Fürsorge, Gerechtigkeit
(Grundsatz der Reformation): sola scriptura, sola fide, sola gratia, solus Christus
(Gestalt des Glaubens): Prophet, Apostel, Messias, Engel, Märtyrer, Heiliger
(Abweichung vom Glauben): Häresie=Ketzerei, Schisma=Kirchenspaltung, Apostasie, Blasphemie=Gotteslästerung
(Rechtsquelle des Islam): Koran, Sunna, Idschma, Qiyas
Wallfahrtsort=Pilgerort: Jerusalem, Mekka, Rom, Santiago de Compostela, Lourdes, Varanasi, Mariazell
(römische Gottheit): Jupiter, Juno, Minerva, Mars, Venus, Neptun, Merkur, Diana
(Grundthema der Philosophie): Wahrheit, Freiheit, Gerechtigkeit, Glück=Glückseligkeit, Tugend, Schönheit, Sein, Zeit, Tod, Gott, Natur, Sprache
(Vermögen des Menschen): Vernunft, Wille, Gewissen, Wahrnehmung, Gefühl, Einbildungskraft, Gedächtnis, Trieb
(philosophische Position): Rationalismus, Empirismus, Idealismus, Materialismus, Skeptizismus, Relativismus, Positivismus, Existenzialismus=Existentialismus, Pragmatismus, Nihilismus, Utilitarismus, Determinismus, Dualismus
(Gebiet der Philosophie): Ethik=Moralphilosophie, Logik, Erkenntnistheorie=Epistemologie, Ontologie, Ästhetik, Staatsphilosophie=Staatstheorie=politische Philosophie, Sprachphilosophie, Wissenschaftstheorie, Naturphilosophie, Rechtsphilosophie
praktische Philosophie: Ethik, Staatsphilosophie, Rechtsphilosophie
theoretische Philosophie: Logik, Erkenntnistheorie, Metaphysik, Wissenschaftstheorie
(Element wissenschaftlichen Denkens): Hypothese, Definition, Beweis, Axiom, Gegenbeispiel, Paradoxon=Paradoxie, Naturgesetz, Beobachtung, Vorhersage=Prognose, Analogie
(Deutung der Welt): Wissenschaft, Religion, Mythologie=Mythos, Aberglaube, Pseudowissenschaft, Magie
Tugend: Treue, Tapferkeit=Mut, Weisheit, Besonnenheit, Ehrlichkeit, Demut, Barmherzigkeit, Fleiß, Geduld
(religiöse Gestalt): Prophet, Heiliger, Priester, Mönch, Ketzer=Häretiker, Missionar, Pilger, Engel
Konfession: Katholizismus=katholische Kirche, Protestantismus=evangelische Kirche, Orthodoxie=Ostkirche=orthodoxe Kirche, Anglikanismus
(religiöse Handlung): Gebet, Opfer, Taufe, Fasten, Wallfahrt=Pilgerfahrt, Predigt, Beichte, Meditation, Segen
(Gelübde und Pflicht): Zölibat=Ehelosigkeit, Armut, Gehorsam
(gelehrte Schrift): Abhandlung=Traktat, Dialog, Kommentar, Brief, Enzyklopädie, Wörterbuch, Manifest, Essay
(Ordnung des Handelns): Moral, Recht, Konvention, Religion
Religion: Christentum, Islam, Judentum, Buddhismus, Hinduismus, Konfuzianismus, Daoismus=Taoismus, Sikhismus, Shintō=Shintoismus, Zoroastrismus
(Inhalt des Geistes): Begriff, Urteil, Empfindung, Erinnerung, Wunsch, Absicht, Überzeugung
(Leitidee der Aufklärung): Vernunft, Toleranz, Fortschritt, Mündigkeit, Menschenrechte, Gewaltenteilung, Bildung
(Gegenstand der ethischen Bewertung): Handlung, Absicht=Gesinnung, Folge, Charakter
(Begriff der Theologie): Sünde, Gnade, Erlösung, Offenbarung, Schöpfung, Auferstehung, Buße, Dreifaltigkeit=Trinität
`;
