import type { Translation } from './en';

export const de: Translation = {
  common: {
    back: 'Zurück',
    backToLibrary: 'Zur Bibliothek',
    cancel: 'Abbrechen',
    close: 'Schließen',
    delete: 'Löschen',
    done: 'Fertig',
    ok: 'OK',
    retry: 'Erneut versuchen',
    save: 'Speichern',
    loading: 'Wird geladen',
    today: 'Heute',
    yesterday: 'Gestern',
    decrease: 'Verringern: {{label}}',
    increase: 'Erhöhen: {{label}}',
    percent: '{{value}}\u00A0%',
    ratio: '{{part}} / {{total}}',
    positionLabel: '{{position}} von {{total}}',
    kilobytes: '{{value, number}}\u00A0KB',
    megabytes: '{{value, number}}\u00A0MB',
  },
  languages: {
    en: 'Englisch',
    es: 'Spanisch',
    fr: 'Französisch',
    de: 'Deutsch',
  },
  library: {
    title: 'Bibliothek',
    import: 'Importieren',
    trySample: 'Beispiel ausprobieren',
    emptyTitle: 'Noch kein Quiz',
    emptyMessage:
      'Wähle eine PDF-, Word- oder Textdatei und mach ein Quiz daraus. Sie verlässt dein Handy nie.',
    search: 'Quiz suchen',
    clearSearch: 'Suche löschen',
    noMatchTitle: 'Kein Quiz gefunden',
    noMatchMessage:
      'Kein Titel enthält „{{query}}“. Versuch es mit einem anderen Wort.',
    quizCount_one: '{{count, number}} Quiz',
    quizCount_other: '{{count, number}} Quizze',
    notStudied: 'Nicht geübt',
    new: 'Neu',
    levelChip: 'Level {{level}}',
    streakLabel_one: 'Serie: {{count}} Tag',
    streakLabel_other: 'Serie: {{count}} Tage',
  },
  review: {
    dueCount_one: '{{count, number}} Karte fällig',
    dueCount_other: '{{count, number}} Karten fällig',
    duration_one: 'Etwa {{count}} Minute',
    duration_other: 'Etwa {{count}} Minuten',
    inRounds: 'In Runden zu je {{size}}',
    start: 'Üben',
    upToDate: 'Alles erledigt',
    nothingDue: 'Heute ist nichts fällig',
    practiseWeakest: 'Schwächen üben',
    nextRound: 'Nächste Runde ({{dueCount, number}} fällig)',
  },
  import: {
    title: 'Importieren',
    promptTitle: 'Was lernst du gerade?',
    promptMessage:
      'Wähle eine PDF-, Word- oder Textdatei mit bis zu {{size}} und {{pageCount}} Seiten oder ein Quiz, das jemand mit dir geteilt hat.',
    chooseFile: 'Datei wählen',
    chooseAnother: 'Andere Datei wählen',
    changeFile: 'Ändern',
    changeFileLabel: 'Datei ändern',
    unnamedFile: 'Geöffnete Datei',
    defaultTitle: 'Neues Quiz',
    pageCount_one: '{{count}} Seite',
    pageCount_other: '{{count}} Seiten',
    questions: 'Fragen',
    questionRange: '{{min}} bis {{max}}',
    pages: 'Seiten',
    allPages: 'Alle {{pageCount}} Seiten',
    pageRange: '{{first}} bis {{last}} von {{pageCount}}',
    pagesMessage:
      'Lerne nur ein Kapitel. Nimm die Seitenzahlen, die dein PDF-Programm anzeigt.',
    firstPage: 'Von Seite',
    lastPage: 'Bis Seite',
    pagesReversed: 'Die erste Seite darf nicht nach der letzten liegen',
    useAllPages: 'Alle Seiten',
    language: 'Sprache des Dokuments',
    privacy: 'Deine Datei bleibt auf diesem Handy',
    generate: 'Quiz erstellen',
    sharedQuiz_one: 'Geteiltes Quiz · {{count}} Frage',
    sharedQuiz_other: 'Geteiltes Quiz · {{count}} Fragen',
    addToLibrary: 'Zur Bibliothek hinzufügen',
    backupTitle: 'Das ist eine Sicherung',
    backupMessage: 'Du siehst, was sie hinzufügt, bevor sich etwas ändert.',
  },
  generation: {
    title: 'Dein Quiz entsteht',
    stages: {
      extracting: 'Text auslesen',
      'finding-facts': 'Fakten finden',
      'building-questions': 'Fragen erstellen',
    },
    mismatchTitle: 'Das sieht nach {{detected}} aus',
    mismatchMessage:
      'Du hast {{selected}} gewählt. Die Fragen werden viel besser, wenn die Sprache zum Text passt.',
    useDetected: '{{detected}} verwenden',
    keepSelected: 'Bei {{selected}} bleiben',
    otherLanguageTitle: 'Der Text ist in einer anderen Sprache',
    otherLanguageMessage:
      'Pagelight kann Englisch, Spanisch, Französisch und Deutsch. Du kannst fortfahren, bekommst aber weniger und schwächere Fragen.',
    continueAnyway: 'Fortfahren',
  },
  quiz: {
    titleLabel: 'Titel des Quiz',
    titleRequired: 'Gib dem Quiz einen Titel',
    origin: '{{fileName}} · Erstellt am {{date}}',
    questionCount_one: '{{count, number}} Frage',
    questionCount_other: '{{count, number}} Fragen',
    bestScore: 'Rekord {{value}}\u00A0%',
    start: 'Quiz starten',
    flashcards: 'Lernkarten',
    exportPdf: 'PDF-Export',
    addQuestion: 'Neue Frage',
    hideAnswers: 'Antworten verbergen',
    rename: 'Quiz umbenennen',
    delete: 'Quiz löschen',
    deleteTitle: 'Dieses Quiz löschen?',
    deleteMessage:
      '„{{title}}“ und alle Versuche dazu werden gelöscht. Deine XP behältst du.',
    shortfallTitle: 'Es konnten nur {{generatedCount}} Fragen erstellt werden',
    shortfallMessage:
      'Mehr gute Fragen gibt der Text nicht her. Du kannst eigene hinzufügen.',
    missingTitle: 'Dieses Quiz gibt es nicht mehr',
    missingMessage: 'Es wurde aus deiner Bibliothek gelöscht.',
  },
  question: {
    blank: 'Lücke',
    answerIs: 'Antwort: {{answer}}',
    answerHidden: 'Antwort verborgen',
    page: 'Seite {{page}}',
    pageShort: 'S. {{page}}',
    delete: 'Frage löschen',
    deleteTitle: 'Diese Frage löschen?',
    deleteMessage: 'Deine bisherigen Ergebnisse bleiben, wie sie sind.',
    lastTitle: 'Das ist die letzte Frage',
    lastMessage:
      'Ein Quiz braucht mindestens eine. Füge erst eine weitere hinzu oder lösche das ganze Quiz.',
  },
  editor: {
    addTitle: 'Neue Frage',
    editTitle: 'Frage bearbeiten',
    stem: 'Frage',
    stemPlaceholder: 'Was möchtest du fragen?',
    blankHint: 'Mit ___ lässt du eine Lücke für die Antwort.',
    stemRequired: 'Schreib die Frage auf',
    tooLong: 'Höchstens {{limit, number}} Zeichen',
    choices: 'Antworten · markiere die richtige',
    choice: 'Antwort {{number}}',
    markCorrect: 'Antwort {{number}} ist richtig',
    removeChoice: 'Antwort {{number}} entfernen',
    addChoice: 'Antwort hinzufügen',
    choiceRequired: 'Fülle diese Antwort aus oder entferne sie',
    choiceDuplicate: 'Zwei Antworten sind gleich',
    correctRequired: 'Markiere eine Antwort als richtig',
    suggestions: 'Vorschläge aus diesem Quiz',
    useSuggestion: '„{{suggestion}}“ verwenden',
    explanation: 'Erklärung (optional)',
    explanationPlaceholder: 'Warum ist das die Antwort?',
    discardTitle: 'Änderungen verwerfen?',
    discardMessage: 'Sie wurden nicht gespeichert.',
    discard: 'Verwerfen',
    keepEditing: 'Weiter bearbeiten',
  },
  runner: {
    correct: 'Richtig',
    incorrect: 'Nicht ganz',
    correctChoice: '{{text}}, richtige Antwort',
    incorrectChoice: '{{text}}, deine Antwort, falsch',
    next: 'Weiter',
    finish: 'Ergebnis ansehen',
    editedNote:
      'Frage geändert. Deine Antwort zählt so, wie sie bewertet wurde.',
    quitTitle: 'Versuch beenden?',
    quitMessage: 'Für einen abgebrochenen Versuch gibt es keine XP.',
    quit: 'Beenden',
    keepGoing: 'Weitermachen',
  },
  result: {
    scoreLabel: '{{correct}} von {{total}} richtig, {{value}}\u00A0%',
    messages: {
      excellent: ['Ausgezeichnet!', 'Hervorragend!', 'Das sitzt!'],
      strong: [
        'Starke Leistung!',
        'Gut gemacht, fast geschafft!',
        'Ein starkes Ergebnis!',
      ],
      keepGoing: [
        'Bleib dran!',
        'Du bist auf einem guten Weg!',
        'Guter Anfang. Mach weiter!',
      ],
      tryFlashcards: [
        'Probier zuerst die Lernkarten',
        'Wärm dich mit den Lernkarten auf',
        'Eine Runde Lernkarten hilft',
      ],
    },
    levelUp: 'Neues Level!',
    levelReached: 'Du hast Level {{level}} erreicht',
    xpGain: '+{{value, number}}',
    xpEarned: 'XP verdient',
    missed: 'Falsch beantwortet',
    editHint:
      'Stimmt etwas an einer Frage nicht? Tippe sie an, um sie zu korrigieren.',
    retryMissed: 'Fehler wiederholen',
    retake: 'Noch einmal',
  },
  flashcards: {
    hint: 'Tippen zum Umdrehen, wischen zum Sortieren',
    flip: 'Karte umdrehen',
    undo: 'Letzte Karte zurückholen',
    known: 'Gewusst',
    reviewAgain: 'Wiederholen',
    allKnownTitle: 'Du hast alle gewusst',
    allKnownMessage:
      'Sie kommen in deiner täglichen Wiederholung zurück, bevor du sie vergisst.',
    someLeftTitle: 'Runde geschafft',
    someLeftMessage: 'Geh die schwierigen gleich noch einmal durch.',
    repeat_one: '{{count}} Karte wiederholen',
    repeat_other: '{{count}} Karten wiederholen',
  },
  progress: {
    title: 'Fortschritt',
    level: 'Level {{level}}',
    xp: '{{value, number}} XP',
    xpToNextLevel: 'Noch {{value}} XP bis Level {{level}}',
    days_one: '{{count, number}} Tag',
    days_other: '{{count, number}} Tage',
    currentStreak: 'Aktuelle Serie',
    longestStreak: 'Längste Serie',
    chartTitle: 'Letzte 14 Tage',
    attemptCount_one: '{{count, number}} Versuch',
    attemptCount_other: '{{count, number}} Versuche',
    recentAttempts: 'Letzte Versuche',
    missedRetry: 'Fehlerrunde',
    abandoned: 'Abgebrochen',
    emptyTitle: 'Schließ ein Quiz ab, um XP zu sammeln',
    noAttemptsTitle: 'Keine Versuche vorhanden',
    emptyMessage: 'Hier siehst du deine Ergebnisse und die letzten 14 Tage.',
    openLibrary: 'Zur Bibliothek',
  },
  settings: {
    title: 'Einstellungen',
    language: 'Sprache',
    appearance: 'Darstellung',
    themes: { system: 'System', light: 'Hell', dark: 'Dunkel' },
    studying: 'Lernen',
    questionCount: 'Fragen je Quiz',
    reminder: 'Tägliche Erinnerung',
    reminderTime: 'Uhrzeit',
    data: 'Deine Daten',
    reset: 'Fortschritt zurücksetzen',
    resetTitle: 'Fortschritt zurücksetzen?',
    resetMessage:
      'XP, Serien, Ergebnisse, Versuche und dein Lernplan werden endgültig gelöscht. Deine Quizze bleiben erhalten.',
    resetConfirm: 'Zurücksetzen',
    resetDone: 'Dein Fortschritt wurde zurückgesetzt',
    privacy:
      'Alles bleibt auf diesem Handy. Kein Konto, kein Internet, kein Tracking. Für ein neues Handy brauchst du eine Sicherung.',
    about: 'Über die App',
    licences: 'Open-Source-Lizenzen',
    version: 'Pagelight {{version}}',
  },
  reminder: {
    title: 'Zeit zum Lernen',
    body: 'Ein paar Minuten heute halten dein Wissen frisch.',
    deniedTitle: 'Mitteilungen sind aus',
    deniedMessage:
      'Erlaube Mitteilungen für Pagelight in den Einstellungen deines Handys und schalte die Erinnerung dann wieder ein.',
    openSettings: 'Einstellungen öffnen',
    revoked:
      'Deine tägliche Erinnerung wurde ausgeschaltet, weil Mitteilungen nicht erlaubt sind.',
  },
  share: {
    title: 'Quiz teilen',
    quiz: 'An Mitlernende senden',
    quizDetail: 'Öffnet sich in Pagelight, ohne deine Ergebnisse',
    anki: 'Für Anki exportieren',
    ankiDetail: 'Eine Textdatei, die Anki als Karten importiert',
    pdfMessage: 'Ein Arbeitsblatt zum Drucken oder Teilen.',
    includeAnswerKey: 'Mit Lösungen',
    export: 'Exportieren',
  },
  worksheet: {
    name: 'Name',
    date: 'Datum',
    score: 'Punkte',
    instructions: 'Kreuze bei jeder Frage die richtige Antwort an.',
    answerKey: 'Lösungen',
  },
  backup: {
    create: 'Sichern',
    restore: 'Wiederherstellen',
    fileName: 'Pagelight-Sicherung {{date}}',
    confirmTitle: 'Diese Sicherung wiederherstellen?',
    nothingNew: 'Die Sicherung enthält nichts Neues',
    adds: 'Hinzu kommen: {{quizzes}}, {{questions}} und {{attempts}}.',
    skips_one:
      '{{count, number}} Quiz ist schon vorhanden und wird übersprungen.',
    skips_other:
      '{{count, number}} Quizze sind schon vorhanden und werden übersprungen.',
    raisesProgress:
      'Deine XP und Serien werden auf den Stand der Sicherung gebracht.',
    restoresSettings:
      'Deine Einstellungen werden übernommen, die Erinnerung bleibt aus.',
    losesNothing: 'Auf diesem Handy wird nichts gelöscht.',
    restored: 'Sicherung wiederhergestellt',
    sharedQuizTitle: 'Das ist ein geteiltes Quiz',
    sharedQuizMessage: 'Füge es in der Bibliothek über „Importieren“ hinzu.',
  },
  fileFailures: {
    'file-too-large': {
      title: 'Diese Datei ist größer als {{size}}',
      message:
        'Speichere nur die Kapitel, die du brauchst, oder eine Kopie ohne Bilder.',
    },
    'unzipped-size': {
      title: 'Dieses Dokument ist zu groß',
      message:
        'Entpackt ist es größer als {{size}}. Speichere nur die Kapitel, die du brauchst.',
    },
    'text-length': {
      title: 'Dieses Dokument hat zu viel Text',
      message:
        'Die Grenze liegt bei {{limit, number}} Zeichen. Speichere nur die Kapitel, die du brauchst.',
    },
    'too-many-pages': {
      title: 'Dieses PDF hat mehr als {{limit}} Seiten',
      message:
        'Drucke die Kapitel, die du brauchst, in ein neues PDF und importiere es.',
    },
    'insufficient-text': {
      title: 'Nicht genug lesbarer Text',
      message:
        'Ein Quiz braucht mindestens {{limit}} Zeichen Text. Wähle ein längeres Dokument oder mehr Seiten.',
    },
    'no-text-layer': {
      title: 'Dieses PDF hat keinen markierbaren Text',
      message:
        'Es sieht nach einem Scan aus. Versuch es mit einer Fassung, in der du die Wörter markieren kannst.',
    },
    'password-protected': {
      title: 'Diese Datei ist passwortgeschützt',
      message:
        'Öffne sie, speichere eine Kopie ohne Passwort und importiere diese.',
    },
    corrupt: {
      title: 'Diese Datei ist beschädigt',
      message:
        'Vielleicht wurde sie nicht vollständig geladen. Lade oder speichere sie noch einmal.',
    },
    'unsupported-format': {
      title: 'Pagelight kann diesen Dateityp nicht lesen',
      message:
        'Speichere die Datei als PDF, Word (.docx) oder Text (.txt) und importiere sie dann.',
    },
    'legacy-word': {
      title: 'Das ist eine alte Word-Datei (.doc)',
      message:
        'Öffne sie in Word, speichere sie als .docx oder PDF und importiere sie dann.',
    },
    'unsupported-encoding': {
      title: 'Diese Textdatei ist nicht als UTF-8 gespeichert',
      message:
        'Öffne sie in einem Texteditor, wähle „Speichern unter“ und die Codierung UTF-8, und importiere die neue Datei.',
    },
    'too-few-questions': {
      title: 'Nicht genug Fakten für ein Quiz',
      message:
        'Es entstanden weniger als {{limit}} Fragen. Prüfe die Sprache oder wähle einen längeren Text in ganzen Sätzen.',
    },
    'backup-damaged': {
      title: 'Diese Pagelight-Datei ist beschädigt',
      message:
        'Es wurde nichts geändert. Erstelle oder sende die Datei noch einmal und versuch es damit.',
    },
    'backup-too-large': {
      title: 'Diese Datei ist größer als {{size}}',
      message:
        'Das ist zu groß für eine Pagelight-Sicherung. Prüfe, ob es die richtige Datei ist.',
    },
    'backup-newer-version': {
      title: 'Diese Datei stammt aus einem neueren Pagelight',
      message:
        'Aktualisiere die App und versuch es noch einmal. Es wurde nichts geändert.',
    },
    'backup-not-a-backup': {
      title: 'Das ist keine Pagelight-Sicherung',
      message: 'Wähle die .json-Datei, die du mit „Sichern“ erstellt hast.',
    },
    unexpected: {
      title: 'Der Import hat nicht geklappt',
      message:
        'Es wurde nichts gespeichert. Prüfe den freien Speicher deines Handys und versuch es noch einmal.',
    },
  },
  errors: {
    write:
      'Speichern hat nicht geklappt. Prüfe den freien Speicher und versuch es noch einmal.',
    export:
      'Die Datei konnte nicht erstellt werden. Prüfe den freien Speicher und versuch es noch einmal.',
    openFile:
      'Die Datei ließ sich nicht öffnen. Speichere sie auf diesem Handy und versuch es noch einmal.',
    reminder:
      'Die Erinnerung ließ sich nicht einrichten. Schalte sie aus und wieder ein.',
    systemSettings:
      'Öffne die Einstellungen deines Handys und wähle Pagelight.',
    read: {
      title: 'Laden hat nicht geklappt',
      message:
        'Es wurde nichts geändert. Versuch es noch einmal oder starte die App neu.',
    },
    openDatabase: {
      title: 'Deine Quizze ließen sich nicht öffnen',
      message:
        'Es wurde nichts gelöscht. Gib Speicher frei oder starte dein Handy neu und versuch es noch einmal. Deinstalliere die App nicht, sonst sind sie weg.',
    },
    newerDatabase: {
      title: 'Aktualisiere Pagelight',
      message:
        'Deine Quizze wurden mit einer neueren Version gespeichert. Sie sind unverändert und öffnen sich nach dem Update.',
    },
    render: {
      title: 'Etwas ist schiefgelaufen',
      message: 'Deine gespeicherten Quizze und dein Fortschritt sind sicher.',
    },
  },
};
