import type { Translation } from './en';

export const es: Translation = {
  common: {
    back: 'Atrás',
    backToLibrary: 'Volver a la biblioteca',
    cancel: 'Cancelar',
    close: 'Cerrar',
    delete: 'Eliminar',
    done: 'Listo',
    ok: 'Aceptar',
    retry: 'Reintentar',
    save: 'Guardar',
    loading: 'Cargando',
    today: 'Hoy',
    yesterday: 'Ayer',
    decrease: 'Reducir: {{label}}',
    increase: 'Aumentar: {{label}}',
    percent: '{{value}}\u00A0%',
    ratio: '{{part}} / {{total}}',
    positionLabel: '{{position}} de {{total}}',
    kilobytes: '{{value, number}}\u00A0KB',
    megabytes: '{{value, number}}\u00A0MB',
  },
  languages: { en: 'inglés', es: 'español', fr: 'francés', de: 'alemán' },
  library: {
    title: 'Biblioteca',
    import: 'Importar',
    trySample: 'Probar con un ejemplo',
    emptyTitle: 'Aún no hay tests',
    emptyMessage:
      'Elige un PDF, un Word o un archivo de texto y conviértelo en un test. Nunca sale de tu teléfono.',
    search: 'Buscar tests',
    clearSearch: 'Borrar la búsqueda',
    noMatchTitle: 'No hay resultados',
    noMatchMessage:
      'Ningún título contiene «{{query}}». Prueba con otra palabra.',
    quizCount_one: '{{count, number}} test',
    quizCount_other: '{{count, number}} tests',
    notStudied: 'Sin estudiar',
    new: 'Nuevo',
    levelChip: 'Nivel {{level}}',
    streakLabel_one: 'Racha de {{count}} día',
    streakLabel_other: 'Racha de {{count}} días',
  },
  review: {
    dueCount_one: '{{count, number}} tarjeta para hoy',
    dueCount_other: '{{count, number}} tarjetas para hoy',
    duration_one: 'Cerca de {{count}} minuto',
    duration_other: 'Unos {{count}} minutos',
    inRounds: 'En rondas de {{size}}',
    start: 'Repasar',
    upToDate: 'Todo al día',
    nothingDue: 'No hay nada pendiente hoy',
    practiseWeakest: 'Practicar las más difíciles',
    nextRound: 'Siguiente ronda (faltan: {{dueCount, number}})',
  },
  import: {
    title: 'Importar',
    promptTitle: '¿Qué estás estudiando?',
    promptMessage:
      'Elige un PDF, un Word o un archivo de texto de hasta {{size}} y {{pageCount}} páginas, o un test que te hayan compartido.',
    chooseFile: 'Elegir un archivo',
    chooseAnother: 'Elegir otro archivo',
    changeFile: 'Cambiar',
    changeFileLabel: 'Cambiar de archivo',
    unnamedFile: 'Archivo abierto',
    defaultTitle: 'Nuevo test',
    pageCount_one: '{{count}} página',
    pageCount_other: '{{count}} páginas',
    questions: 'Preguntas',
    questionRange: 'De {{min}} a {{max}}',
    pages: 'Páginas',
    allPages: 'Las {{pageCount}} páginas',
    pageRange: 'De la {{first}} a la {{last}} de {{pageCount}}',
    pagesMessage:
      'Estudia solo un capítulo. Usa los números de página que muestra tu lector de PDF.',
    firstPage: 'Desde la página',
    lastPage: 'Hasta la página',
    pagesReversed: 'La primera página no puede ir después de la última',
    useAllPages: 'Todas',
    language: 'Idioma del documento',
    privacy: 'Tu archivo no sale de este teléfono',
    generate: 'Generar',
    sharedQuiz_one: 'Test compartido · {{count}} pregunta',
    sharedQuiz_other: 'Test compartido · {{count}} preguntas',
    addToLibrary: 'Añadir a la biblioteca',
    backupTitle: 'Es una copia de seguridad',
    backupMessage: 'Verás lo que añade antes de que cambie nada.',
  },
  generation: {
    title: 'Creando tu test',
    stages: {
      extracting: 'Extrayendo el texto',
      'finding-facts': 'Buscando datos clave',
      'building-questions': 'Creando las preguntas',
    },
    mismatchTitle: 'Parece que está en {{detected}}',
    mismatchMessage:
      'Elegiste {{selected}}. Las preguntas salen mucho mejor si el idioma coincide con el del texto.',
    useDetected: 'Usar {{detected}}',
    keepSelected: 'Mantener {{selected}}',
    otherLanguageTitle: 'Este texto está en otro idioma',
    otherLanguageMessage:
      'Pagelight entiende inglés, español, francés y alemán. Puedes continuar, pero habrá menos preguntas y serán peores.',
    continueAnyway: 'Continuar',
  },
  quiz: {
    titleLabel: 'Título del test',
    titleRequired: 'Ponle un título al test',
    origin: '{{fileName}} · Creado el {{date}}',
    questionCount_one: '{{count, number}} pregunta',
    questionCount_other: '{{count, number}} preguntas',
    bestScore: 'Récord: {{value}}\u00A0%',
    start: 'Empezar el test',
    flashcards: 'Tarjetas',
    exportPdf: 'Exportar PDF',
    addQuestion: 'Añadir pregunta',
    hideAnswers: 'Ocultar respuestas',
    rename: 'Cambiar el título',
    delete: 'Eliminar el test',
    deleteTitle: '¿Eliminar este test?',
    deleteMessage:
      'Se eliminarán «{{title}}» y sus intentos. Conservas los XP que ganaste.',
    shortfallTitle: 'Solo se pudieron generar {{generatedCount}} preguntas',
    shortfallMessage:
      'El texto no tenía más datos para una buena pregunta. Puedes añadir las tuyas.',
    missingTitle: 'Este test ya no existe',
    missingMessage: 'Se eliminó de tu biblioteca.',
  },
  question: {
    blank: 'espacio en blanco',
    answerIs: 'Respuesta: {{answer}}',
    answerHidden: 'Respuesta oculta',
    page: 'Página {{page}}',
    pageShort: 'pág. {{page}}',
    delete: 'Eliminar la pregunta',
    deleteTitle: '¿Eliminar esta pregunta?',
    deleteMessage: 'Tus puntuaciones anteriores no cambian.',
    lastTitle: 'Es la última pregunta',
    lastMessage:
      'Un test necesita al menos una. Añade otra antes o elimina el test entero.',
  },
  editor: {
    addTitle: 'Añadir pregunta',
    editTitle: 'Editar pregunta',
    stem: 'Pregunta',
    stemPlaceholder: '¿Qué quieres preguntar?',
    blankHint: 'Escribe ___ para dejar un hueco para la respuesta.',
    stemRequired: 'Escribe la pregunta',
    tooLong: 'Usa como máximo {{limit, number}} caracteres',
    choices: 'Opciones · marca la correcta',
    choice: 'Opción {{number}}',
    markCorrect: 'La opción {{number}} es la correcta',
    removeChoice: 'Quitar la opción {{number}}',
    addChoice: 'Añadir opción',
    choiceRequired: 'Completa esta opción o quítala',
    choiceDuplicate: 'Hay dos opciones iguales',
    correctRequired: 'Marca una opción como correcta',
    suggestions: 'Sugerencias de este test',
    useSuggestion: 'Usar «{{suggestion}}»',
    explanation: 'Explicación (opcional)',
    explanationPlaceholder: '¿Por qué es esta la respuesta?',
    discardTitle: '¿Descartar los cambios?',
    discardMessage: 'No se han guardado.',
    discard: 'Descartar',
    keepEditing: 'Seguir editando',
  },
  runner: {
    correct: 'Correcto',
    incorrect: 'No es esa',
    correctChoice: '{{text}}, respuesta correcta',
    incorrectChoice: '{{text}}, tu respuesta, incorrecta',
    next: 'Siguiente',
    finish: 'Ver el resultado',
    editedNote:
      'Pregunta actualizada. Tu respuesta cuenta tal como se corrigió.',
    quitTitle: '¿Abandonar el intento?',
    quitMessage: 'Un intento abandonado no da XP.',
    quit: 'Abandonar',
    keepGoing: 'Seguir',
  },
  result: {
    scoreLabel: 'Aciertos: {{correct}} de {{total}}, {{value}}\u00A0%',
    messages: {
      excellent: ['¡Excelente!', '¡Sobresaliente!', '¡Lo tienes dominado!'],
      strong: [
        '¡Muy buen trabajo!',
        '¡Bien, ya casi lo tienes!',
        '¡Un gran resultado!',
      ],
      keepGoing: [
        '¡No te detengas!',
        '¡Vas por buen camino!',
        'Buen comienzo. ¡Ánimo!',
      ],
      tryFlashcards: [
        'Prueba primero con las tarjetas',
        'Calienta con las tarjetas',
        'Una ronda de tarjetas te ayudará',
      ],
    },
    levelUp: '¡Subes de nivel!',
    levelReached: 'Has llegado al nivel {{level}}',
    xpGain: '+{{value, number}}',
    xpEarned: 'XP ganados',
    missed: 'Preguntas falladas',
    editHint: '¿Alguna pregunta está mal? Tócala para corregirla.',
    retryMissed: 'Repetir las falladas',
    retake: 'Repetir todo',
  },
  flashcards: {
    hint: 'Toca para girar, desliza para clasificar',
    flip: 'Girar la tarjeta',
    undo: 'Deshacer la última tarjeta',
    known: 'Me la sé',
    reviewAgain: 'Repasar',
    allKnownTitle: 'Te las sabías todas',
    allKnownMessage: 'Volverán en tu repaso diario antes de que las olvides.',
    someLeftTitle: 'Ronda terminada',
    someLeftMessage: 'Repasa las difíciles ahora que las tienes frescas.',
    repeat_one: 'Repetir {{count}} tarjeta',
    repeat_other: 'Repetir {{count}} tarjetas',
  },
  progress: {
    title: 'Progreso',
    level: 'Nivel {{level}}',
    xp: '{{value, number}} XP',
    xpToNextLevel: '{{value}} XP para el nivel {{level}}',
    days_one: '{{count, number}} día',
    days_other: '{{count, number}} días',
    currentStreak: 'Racha actual',
    longestStreak: 'Mejor racha',
    chartTitle: 'Últimos 14 días',
    attemptCount_one: '{{count, number}} intento',
    attemptCount_other: '{{count, number}} intentos',
    recentAttempts: 'Intentos recientes',
    missedRetry: 'Falladas',
    abandoned: 'Abandonado',
    emptyTitle: 'Termina un test para empezar a ganar XP',
    noAttemptsTitle: 'No hay intentos que mostrar',
    emptyMessage: 'Aquí verás tus puntuaciones y tus últimos 14 días.',
    openLibrary: 'Ir a la biblioteca',
  },
  settings: {
    title: 'Ajustes',
    language: 'Idioma',
    appearance: 'Aspecto',
    themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
    studying: 'Estudio',
    questionCount: 'Preguntas por test',
    reminder: 'Recordatorio diario',
    reminderTime: 'Hora del recordatorio',
    data: 'Tus datos',
    reset: 'Restablecer el progreso',
    resetTitle: '¿Restablecer tu progreso?',
    resetMessage:
      'Se borrarán tus XP, rachas, puntuaciones, intentos y el calendario de repaso. No se puede deshacer. Tus tests se conservan.',
    resetConfirm: 'Restablecer',
    resetDone: 'Se restableció tu progreso',
    privacy:
      'Todo se queda en este teléfono. Sin cuenta, sin internet, sin rastreo. Haz una copia para cambiar de teléfono.',
    about: 'Información',
    licences: 'Licencias de código abierto',
    version: 'Pagelight {{version}}',
  },
  reminder: {
    title: 'Hora de estudiar',
    body: 'Con unos minutos hoy lo tendrás fresco.',
    deniedTitle: 'Las notificaciones están desactivadas',
    deniedMessage:
      'Permite las notificaciones de Pagelight en los ajustes del teléfono y vuelve a activar el recordatorio.',
    openSettings: 'Abrir los ajustes',
    revoked:
      'Tu recordatorio diario se desactivó porque las notificaciones no están permitidas.',
  },
  share: {
    title: 'Compartir el test',
    quiz: 'Enviar a alguien de clase',
    quizDetail: 'Se abre en Pagelight, sin tus puntuaciones',
    anki: 'Exportar para Anki',
    ankiDetail: 'Un archivo de texto que Anki importa como tarjetas',
    pdfMessage: 'Una ficha para imprimir o compartir.',
    includeAnswerKey: 'Incluir las soluciones',
    export: 'Exportar',
  },
  worksheet: {
    name: 'Nombre',
    date: 'Fecha',
    score: 'Nota',
    instructions: 'Marca la respuesta correcta de cada pregunta.',
    answerKey: 'Soluciones',
  },
  backup: {
    create: 'Hacer una copia',
    restore: 'Restaurar',
    fileName: 'Copia de Pagelight {{date}}',
    confirmTitle: '¿Restaurar esta copia?',
    nothingNew: 'No hay nada nuevo que restaurar',
    adds: 'Añade {{quizzes}} con {{questions}} y {{attempts}}.',
    skips_one: '{{count, number}} test ya está aquí y se omite.',
    skips_other: '{{count, number}} tests ya están aquí y se omiten.',
    raisesProgress: 'Tus XP y tus rachas se ponen al día con la copia.',
    restoresSettings:
      'Se restauran tus ajustes, con el recordatorio desactivado.',
    losesNothing: 'No se borra nada de este teléfono.',
    restored: 'Copia restaurada',
    sharedQuizTitle: 'Es un test compartido',
    sharedQuizMessage: 'Añádelo con Importar, en tu biblioteca.',
  },
  fileFailures: {
    'file-too-large': {
      title: 'Este archivo ocupa más de {{size}}',
      message:
        'Guarda solo los capítulos que necesitas o una copia sin imágenes.',
    },
    'unzipped-size': {
      title: 'Este documento es demasiado grande',
      message:
        'Descomprimido ocupa más de {{size}}. Guarda solo los capítulos que necesitas.',
    },
    'text-length': {
      title: 'Este documento tiene demasiado texto',
      message:
        'El límite es de {{limit, number}} caracteres. Guarda solo los capítulos que necesitas.',
    },
    'too-many-pages': {
      title: 'Este PDF tiene más de {{limit}} páginas',
      message:
        'Imprime en un PDF nuevo los capítulos que necesitas e impórtalo.',
    },
    'insufficient-text': {
      title: 'No hay suficiente texto legible',
      message:
        'Un test necesita al menos {{limit}} caracteres de texto. Elige un documento más largo o más páginas.',
    },
    'no-text-layer': {
      title: 'Este PDF no tiene texto seleccionable',
      message:
        'Parece escaneado. Prueba con una copia en la que puedas seleccionar las palabras.',
    },
    'password-protected': {
      title: 'Este archivo tiene contraseña',
      message:
        'Ábrelo con su contraseña, guarda una copia sin ella e impórtala.',
    },
    corrupt: {
      title: 'Este archivo está dañado',
      message:
        'Puede que no se haya descargado entero. Descárgalo o guárdalo de nuevo.',
    },
    'unsupported-format': {
      title: 'Pagelight no puede leer este tipo de archivo',
      message: 'Guárdalo como PDF, Word (.docx) o texto (.txt) e impórtalo.',
    },
    'legacy-word': {
      title: 'Es un archivo de Word antiguo (.doc)',
      message: 'Ábrelo en Word, guárdalo como .docx o PDF e impórtalo.',
    },
    'unsupported-encoding': {
      title: 'Este archivo de texto no está en UTF-8',
      message:
        'Ábrelo en un editor de texto, elige Guardar como, selecciona la codificación UTF-8 e importa el archivo nuevo.',
    },
    'too-few-questions': {
      title: 'No hay datos suficientes para un test',
      message:
        'Salieron menos de {{limit}} preguntas. Comprueba el idioma o elige un texto más largo y con frases completas.',
    },
    'backup-damaged': {
      title: 'Este archivo de Pagelight está dañado',
      message:
        'No se ha cambiado nada. Crea o envía el archivo otra vez y prueba con el nuevo.',
    },
    'backup-too-large': {
      title: 'Este archivo ocupa más de {{size}}',
      message:
        'Es demasiado para una copia de Pagelight. Comprueba que elegiste el archivo correcto.',
    },
    'backup-newer-version': {
      title: 'Este archivo es de un Pagelight más reciente',
      message:
        'Actualiza la app y vuelve a intentarlo. No se ha cambiado nada.',
    },
    'backup-not-a-backup': {
      title: 'No es una copia de Pagelight',
      message: 'Elige el archivo .json que creaste con «Hacer una copia».',
    },
    unexpected: {
      title: 'La importación no se completó',
      message:
        'No se guardó nada. Comprueba que el teléfono tiene espacio libre y vuelve a intentarlo.',
    },
  },
  errors: {
    write:
      'No se pudo guardar. Comprueba el espacio libre y vuelve a intentarlo.',
    export:
      'No se pudo crear el archivo. Comprueba el espacio libre y vuelve a intentarlo.',
    openFile:
      'No se pudo abrir el archivo. Guárdalo en este teléfono y vuelve a intentarlo.',
    reminder:
      'No se pudo programar el recordatorio. Desactívalo y vuelve a activarlo.',
    systemSettings: 'Abre los ajustes del teléfono y elige Pagelight.',
    read: {
      title: 'No se pudo cargar',
      message: 'No se ha cambiado nada. Vuelve a intentarlo o reinicia la app.',
    },
    openDatabase: {
      title: 'No se pudieron abrir tus tests',
      message:
        'No se ha borrado nada. Libera espacio o reinicia el teléfono y vuelve a intentarlo. No desinstales la app: los perderías.',
    },
    newerDatabase: {
      title: 'Actualiza Pagelight',
      message:
        'Tus tests se guardaron con una versión más reciente de la app. Están intactos y se abrirán cuando la actualices.',
    },
    render: {
      title: 'Algo salió mal',
      message: 'Tus tests guardados y tu progreso están a salvo.',
    },
  },
};
