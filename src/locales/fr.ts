import type { Translation } from './en';

export const fr: Translation = {
  common: {
    back: 'Retour',
    backToLibrary: 'Retour à la bibliothèque',
    cancel: 'Annuler',
    close: 'Fermer',
    delete: 'Supprimer',
    done: 'Terminé',
    ok: 'OK',
    retry: 'Réessayer',
    save: 'Enregistrer',
    loading: 'Chargement',
    today: 'Aujourd’hui',
    yesterday: 'Hier',
    decrease: 'Diminuer\u00A0: {{label}}',
    increase: 'Augmenter\u00A0: {{label}}',
    percent: '{{value}}\u00A0%',
    ratio: '{{part}} / {{total}}',
    positionLabel: '{{position}} sur {{total}}',
    kilobytes: '{{value, number}}\u00A0Ko',
    megabytes: '{{value, number}}\u00A0Mo',
  },
  languages: { en: 'anglais', es: 'espagnol', fr: 'français', de: 'allemand' },
  library: {
    title: 'Bibliothèque',
    import: 'Importer',
    trySample: 'Essayer avec un exemple',
    emptyTitle: 'Pas encore de quiz',
    emptyMessage:
      'Choisissez un fichier PDF, Word ou texte pour en faire un quiz. Il ne quitte jamais votre téléphone.',
    search: 'Rechercher un quiz',
    clearSearch: 'Effacer la recherche',
    noMatchTitle: 'Aucun quiz trouvé',
    noMatchMessage:
      'Aucun titre ne contient «\u00A0{{query}}\u00A0». Essayez un autre mot.',
    quizCount_one: '{{count, number}} quiz',
    quizCount_other: '{{count, number}} quiz',
    notStudied: 'Pas étudié',
    new: 'Nouveau',
    levelChip: 'Niv. {{level}}',
    streakLabel_one: 'Série de {{count}} jour',
    streakLabel_other: 'Série de {{count}} jours',
  },
  review: {
    dueCount_one: '{{count, number}} carte à revoir',
    dueCount_other: '{{count, number}} cartes à revoir',
    duration_one: 'Environ {{count}} minute',
    duration_other: 'Environ {{count}} minutes',
    inRounds: 'Par tours de {{size}}',
    start: 'Réviser',
    upToDate: 'Tout est à jour',
    nothingDue: 'Rien à revoir aujourd’hui',
    practiseWeakest: 'Travailler mes points faibles',
    nextRound: 'Tour suivant ({{dueCount, number}} à revoir)',
  },
  import: {
    title: 'Importer',
    promptTitle: 'Qu’étudiez-vous\u00A0?',
    promptMessage:
      'Choisissez un fichier PDF, Word ou texte de {{size}} et {{pageCount}} pages au plus, ou un quiz qu’on vous a envoyé.',
    chooseFile: 'Choisir un fichier',
    chooseAnother: 'Choisir un autre fichier',
    changeFile: 'Changer',
    changeFileLabel: 'Changer de fichier',
    unnamedFile: 'Fichier ouvert',
    defaultTitle: 'Nouveau quiz',
    pageCount_one: '{{count}} page',
    pageCount_other: '{{count}} pages',
    questions: 'Questions',
    questionRange: 'De {{min}} à {{max}}',
    pages: 'Pages',
    allPages: 'Les {{pageCount}} pages',
    pageRange: 'De {{first}} à {{last}} sur {{pageCount}}',
    pagesMessage:
      'Révisez un seul chapitre. Utilisez les numéros de page affichés par votre lecteur PDF.',
    firstPage: 'De la page',
    lastPage: 'À la page',
    pagesReversed: 'La première page ne peut pas suivre la dernière',
    useAllPages: 'Toutes les pages',
    language: 'Langue du document',
    privacy: 'Votre fichier reste sur ce téléphone',
    generate: 'Générer',
    sharedQuiz_one: 'Quiz partagé · {{count}} question',
    sharedQuiz_other: 'Quiz partagé · {{count}} questions',
    addToLibrary: 'Ajouter à la bibliothèque',
    backupTitle: 'Ceci est une sauvegarde',
    backupMessage: 'Vous verrez ce qu’elle ajoute avant toute modification.',
  },
  generation: {
    title: 'Création de votre quiz',
    stages: {
      extracting: 'Extraction du texte',
      'finding-facts': 'Recherche des notions',
      'building-questions': 'Création des questions',
    },
    mismatchTitle: 'Ce texte semble être en {{detected}}',
    mismatchMessage:
      'Langue choisie\u00A0: {{selected}}. Les questions sont bien meilleures quand la langue correspond au texte.',
    useDetected: 'Passer en {{detected}}',
    keepSelected: 'Rester en {{selected}}',
    otherLanguageTitle: 'Ce texte est dans une autre langue',
    otherLanguageMessage:
      'Pagelight connaît l’anglais, l’espagnol, le français et l’allemand. Vous pouvez continuer, mais les questions seront moins nombreuses et moins bonnes.',
    continueAnyway: 'Continuer',
  },
  quiz: {
    titleLabel: 'Titre du quiz',
    titleRequired: 'Donnez un titre au quiz',
    origin: '{{fileName}} · Créé le {{date}}',
    questionCount_one: '{{count, number}} question',
    questionCount_other: '{{count, number}} questions',
    bestScore: 'Record\u00A0: {{value}}\u00A0%',
    start: 'Lancer le quiz',
    flashcards: 'Cartes',
    exportPdf: 'Export PDF',
    addQuestion: 'Ajouter',
    hideAnswers: 'Masquer les réponses',
    rename: 'Renommer le quiz',
    delete: 'Supprimer le quiz',
    deleteTitle: 'Supprimer ce quiz\u00A0?',
    deleteMessage:
      'Le quiz «\u00A0{{title}}\u00A0» et ses tentatives seront supprimés. Vous gardez les XP gagnés.',
    shortfallTitle: 'Seules {{generatedCount}} questions ont pu être générées',
    shortfallMessage:
      'Le texte n’offrait pas d’autre bonne question. Vous pouvez ajouter les vôtres.',
    missingTitle: 'Ce quiz n’existe plus',
    missingMessage: 'Il a été supprimé de votre bibliothèque.',
  },
  question: {
    blank: 'blanc',
    answerIs: 'Réponse\u00A0: {{answer}}',
    answerHidden: 'Réponse masquée',
    page: 'Page {{page}}',
    pageShort: 'p. {{page}}',
    delete: 'Supprimer la question',
    deleteTitle: 'Supprimer cette question\u00A0?',
    deleteMessage: 'Vos anciens scores ne changent pas.',
    lastTitle: 'C’est la dernière question',
    lastMessage:
      'Un quiz doit en compter au moins une. Ajoutez-en d’abord une autre, ou supprimez tout le quiz.',
  },
  editor: {
    addTitle: 'Ajouter une question',
    editTitle: 'Modifier la question',
    stem: 'Question',
    stemPlaceholder: 'Que voulez-vous demander\u00A0?',
    blankHint: 'Tapez ___ pour laisser un blanc à compléter.',
    stemRequired: 'Écrivez la question',
    tooLong: '{{limit, number}} caractères au maximum',
    choices: 'Choix · cochez le bon',
    choice: 'Choix {{number}}',
    markCorrect: 'Le choix {{number}} est le bon',
    removeChoice: 'Retirer le choix {{number}}',
    addChoice: 'Ajouter un choix',
    choiceRequired: 'Remplissez ce choix ou retirez-le',
    choiceDuplicate: 'Deux choix sont identiques',
    correctRequired: 'Cochez la bonne réponse',
    suggestions: 'Suggestions tirées de ce quiz',
    useSuggestion: 'Utiliser «\u00A0{{suggestion}}\u00A0»',
    explanation: 'Explication (facultative)',
    explanationPlaceholder: 'Pourquoi est-ce la bonne réponse\u00A0?',
    discardTitle: 'Abandonner vos modifications\u00A0?',
    discardMessage: 'Elles n’ont pas été enregistrées.',
    discard: 'Abandonner',
    keepEditing: 'Continuer',
  },
  runner: {
    correct: 'Bonne réponse',
    incorrect: 'Pas tout à fait',
    correctChoice: '{{text}}, bonne réponse',
    incorrectChoice: '{{text}}, votre réponse, fausse',
    next: 'Suivant',
    finish: 'Voir le résultat',
    editedNote: 'Question modifiée. Votre réponse reste comptée comme avant.',
    quitTitle: 'Quitter cette tentative\u00A0?',
    quitMessage: 'Une tentative abandonnée ne rapporte pas de XP.',
    quit: 'Quitter',
    keepGoing: 'Continuer',
  },
  result: {
    scoreLabel: 'Score\u00A0: {{correct}} sur {{total}}, {{value}}\u00A0%',
    messages: {
      excellent: [
        'Excellent\u00A0!',
        'Remarquable\u00A0!',
        'Vous maîtrisez le sujet\u00A0!',
      ],
      strong: [
        'Beau travail\u00A0!',
        'Bravo, vous y êtes presque\u00A0!',
        'Un très bon résultat\u00A0!',
      ],
      keepGoing: [
        'Persévérez\u00A0!',
        'Vous êtes sur la bonne voie\u00A0!',
        'Un bon début. Continuez\u00A0!',
      ],
      tryFlashcards: [
        'Commencez par les cartes',
        'Échauffez-vous avec les cartes',
        'Quelques cartes de révision vous aideront',
      ],
    },
    levelUp: 'Niveau supérieur\u00A0!',
    levelReached: 'Vous passez au niveau {{level}}',
    xpGain: '+{{value, number}}',
    xpEarned: 'XP gagnés',
    missed: 'Questions manquées',
    editHint: 'Une question est incorrecte\u00A0? Touchez-la pour la corriger.',
    retryMissed: 'Refaire les questions manquées',
    retake: 'Tout refaire',
  },
  flashcards: {
    hint: 'Touchez pour retourner, balayez pour trier',
    flip: 'Retourner la carte',
    undo: 'Annuler la dernière carte',
    known: 'Acquis',
    reviewAgain: 'À revoir',
    allKnownTitle: 'Vous les saviez toutes',
    allKnownMessage:
      'Elles reviendront dans votre révision du jour avant que vous ne les oubliiez.',
    someLeftTitle: 'Tour terminé',
    someLeftMessage: 'Revoyez les plus difficiles tant que c’est frais.',
    repeat_one: 'Revoir {{count}} carte',
    repeat_other: 'Revoir {{count}} cartes',
  },
  progress: {
    title: 'Progression',
    level: 'Niveau {{level}}',
    xp: '{{value, number}} XP',
    xpToNextLevel: '{{value}} XP avant le niveau {{level}}',
    days_one: '{{count, number}} jour',
    days_other: '{{count, number}} jours',
    currentStreak: 'Série en cours',
    longestStreak: 'Meilleure série',
    chartTitle: '14 derniers jours',
    attemptCount_one: '{{count, number}} tentative',
    attemptCount_other: '{{count, number}} tentatives',
    recentAttempts: 'Tentatives récentes',
    missedRetry: 'Rattrapage',
    abandoned: 'Abandonnée',
    emptyTitle: 'Terminez un quiz pour gagner vos premiers XP',
    noAttemptsTitle: 'Aucune tentative à afficher',
    emptyMessage: 'Vos scores et vos 14 derniers jours s’afficheront ici.',
    openLibrary: 'Aller à la bibliothèque',
  },
  settings: {
    title: 'Réglages',
    language: 'Langue',
    appearance: 'Apparence',
    themes: { system: 'Système', light: 'Clair', dark: 'Sombre' },
    studying: 'Révisions',
    questionCount: 'Questions par quiz',
    reminder: 'Rappel quotidien',
    reminderTime: 'Heure du rappel',
    data: 'Vos données',
    reset: 'Réinitialiser la progression',
    resetTitle: 'Réinitialiser votre progression\u00A0?',
    resetMessage:
      'Vos XP, séries, scores, tentatives et votre planning de révision seront effacés définitivement. Vos quiz sont conservés.',
    resetConfirm: 'Réinitialiser',
    resetDone: 'Votre progression a été réinitialisée',
    privacy:
      'Tout reste sur ce téléphone. Sans compte, sans internet, sans pistage. Faites une sauvegarde pour changer de téléphone.',
    about: 'À propos',
    licences: 'Licences open source',
    version: 'Pagelight {{version}}',
  },
  reminder: {
    title: 'C’est l’heure de réviser',
    body: 'Quelques minutes aujourd’hui pour ne rien oublier.',
    deniedTitle: 'Les notifications sont désactivées',
    deniedMessage:
      'Autorisez les notifications de Pagelight dans les réglages du téléphone, puis réactivez le rappel.',
    openSettings: 'Ouvrir les réglages',
    revoked:
      'Votre rappel quotidien a été désactivé, car les notifications ne sont pas autorisées.',
  },
  share: {
    title: 'Partager le quiz',
    quiz: 'Envoyer à un camarade',
    quizDetail: 'S’ouvre dans Pagelight, sans vos scores',
    anki: 'Exporter pour Anki',
    ankiDetail: 'Un fichier texte qu’Anki importe sous forme de cartes',
    pdfMessage: 'Une fiche d’exercices à imprimer ou à partager.',
    includeAnswerKey: 'Inclure le corrigé',
    export: 'Exporter',
  },
  worksheet: {
    name: 'Nom',
    date: 'Date',
    score: 'Note',
    instructions: 'Cochez la bonne réponse à chaque question.',
    answerKey: 'Corrigé',
  },
  backup: {
    create: 'Sauvegarder',
    restore: 'Restaurer',
    fileName: 'Sauvegarde Pagelight {{date}}',
    confirmTitle: 'Restaurer cette sauvegarde\u00A0?',
    nothingNew: 'Rien de nouveau à restaurer',
    adds: 'Elle ajoute {{quizzes}} avec {{questions}} et {{attempts}}.',
    skips_one: '{{count, number}} quiz déjà présent est ignoré.',
    skips_other: '{{count, number}} quiz déjà présents sont ignorés.',
    raisesProgress: 'Vos XP et vos séries rattrapent ceux de la sauvegarde.',
    restoresSettings: 'Vos réglages sont restaurés, rappel désactivé.',
    losesNothing: 'Rien n’est supprimé de ce téléphone.',
    restored: 'Sauvegarde restaurée',
    sharedQuizTitle: 'Ceci est un quiz partagé',
    sharedQuizMessage: 'Ajoutez-le avec Importer, dans votre bibliothèque.',
  },
  fileFailures: {
    'file-too-large': {
      title: 'Ce fichier dépasse {{size}}',
      message:
        'Enregistrez seulement les chapitres utiles, ou une copie sans images.',
    },
    'unzipped-size': {
      title: 'Ce document est trop volumineux',
      message:
        'Décompressé, il dépasse {{size}}. Enregistrez seulement les chapitres utiles.',
    },
    'text-length': {
      title: 'Ce document contient trop de texte',
      message:
        'La limite est de {{limit, number}} caractères. Enregistrez seulement les chapitres utiles.',
    },
    'too-many-pages': {
      title: 'Ce PDF compte plus de {{limit}} pages',
      message:
        'Imprimez les chapitres utiles dans un nouveau PDF, puis importez-le.',
    },
    'insufficient-text': {
      title: 'Pas assez de texte lisible',
      message:
        'Un quiz demande au moins {{limit}} caractères. Choisissez un document plus long ou davantage de pages.',
    },
    'no-text-layer': {
      title: 'Ce PDF n’a pas de texte sélectionnable',
      message:
        'Il semble numérisé. Essayez une copie où l’on peut sélectionner les mots.',
    },
    'password-protected': {
      title: 'Ce fichier est protégé par un mot de passe',
      message:
        'Ouvrez-le, enregistrez une copie sans mot de passe, puis importez-la.',
    },
    corrupt: {
      title: 'Ce fichier est endommagé',
      message:
        'Le téléchargement est peut-être incomplet. Téléchargez-le ou enregistrez-le à nouveau.',
    },
    'unsupported-format': {
      title: 'Pagelight ne lit pas ce type de fichier',
      message:
        'Enregistrez-le en PDF, Word (.docx) ou texte (.txt), puis importez-le.',
    },
    'legacy-word': {
      title: 'C’est un ancien fichier Word (.doc)',
      message:
        'Ouvrez-le dans Word, enregistrez-le en .docx ou en PDF, puis importez-le.',
    },
    'unsupported-encoding': {
      title: 'Ce fichier texte n’est pas en UTF-8',
      message:
        'Ouvrez-le dans un éditeur de texte, choisissez Enregistrer sous et l’encodage UTF-8, puis importez le nouveau fichier.',
    },
    'too-few-questions': {
      title: 'Pas assez de matière pour un quiz',
      message:
        'Moins de {{limit}} questions ont pu être créées. Vérifiez la langue, ou choisissez un texte plus long, en phrases complètes.',
    },
    'backup-damaged': {
      title: 'Ce fichier Pagelight est endommagé',
      message:
        'Rien n’a été modifié. Recréez ou renvoyez le fichier, puis essayez la nouvelle copie.',
    },
    'backup-too-large': {
      title: 'Ce fichier dépasse {{size}}',
      message:
        'C’est trop pour une sauvegarde Pagelight. Vérifiez que c’est le bon fichier.',
    },
    'backup-newer-version': {
      title: 'Ce fichier vient d’un Pagelight plus récent',
      message: 'Mettez l’app à jour, puis réessayez. Rien n’a été modifié.',
    },
    'backup-not-a-backup': {
      title: 'Ce n’est pas une sauvegarde Pagelight',
      message: 'Choisissez le fichier .json créé avec Sauvegarder.',
    },
    unexpected: {
      title: 'L’importation n’a pas abouti',
      message:
        'Rien n’a été enregistré. Vérifiez l’espace libre du téléphone, puis réessayez.',
    },
  },
  errors: {
    write:
      'Enregistrement impossible. Vérifiez l’espace libre, puis réessayez.',
    export:
      'Impossible de créer le fichier. Vérifiez l’espace libre, puis réessayez.',
    openFile:
      'Impossible d’ouvrir ce fichier. Enregistrez-le sur ce téléphone, puis réessayez.',
    reminder:
      'Impossible de programmer le rappel. Désactivez-le, puis réactivez-le.',
    systemSettings: 'Ouvrez les réglages du téléphone et choisissez Pagelight.',
    read: {
      title: 'Chargement impossible',
      message: 'Rien n’a été modifié. Réessayez ou relancez l’app.',
    },
    openDatabase: {
      title: 'Impossible d’ouvrir vos quiz',
      message:
        'Rien n’a été supprimé. Libérez de l’espace ou redémarrez le téléphone, puis réessayez. Ne désinstallez pas l’app\u00A0: ils seraient effacés.',
    },
    newerDatabase: {
      title: 'Mettez Pagelight à jour',
      message:
        'Vos quiz ont été enregistrés par une version plus récente. Ils sont intacts et s’ouvriront après la mise à jour.',
    },
    render: {
      title: 'Un problème est survenu',
      message: 'Vos quiz enregistrés et votre progression sont intacts.',
    },
  },
};
