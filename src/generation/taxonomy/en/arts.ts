import type { SubjectTaxonomy } from '../Taxonomy';

export const ARTS: SubjectTaxonomy = `
art form: literature, music, painting, sculpture, architecture, dance, theater=theatre, film=cinema, photography
(major literary form): poetry=verse, prose, drama
literature: fiction, nonfiction=non-fiction
(literary form): novel, novella, short story, poem, play, essay, biography
(traditional narrative): myth, legend, fable, fairy tale, parable, saga
(fiction genre): science fiction, fantasy, horror, mystery=detective fiction, romance, thriller, historical fiction, western
novel: bildungsroman=Bildungsroman, epistolary novel, picaresque novel, Gothic novel, historical novel, dystopian novel
drama: tragedy, comedy, tragicomedy, melodrama, history play, morality play, mystery play
(comic mode): satire, parody, farce, slapstick
poem: sonnet, ode, elegy, ballad, epic=epic poem, haiku, limerick, villanelle, dramatic monologue
poetry: lyric poetry, narrative poetry, dramatic poetry
sonnet: Petrarchan sonnet=Italian sonnet, Shakespearean sonnet=English sonnet, Spenserian sonnet
verse: blank verse, free verse, rhymed verse, alliterative verse
stanza: couplet, tercet, quatrain, sestet, octave
metrical foot: iamb, trochee, anapest=anapaest, dactyl, spondee
(line length): trimeter, tetrameter, pentameter, hexameter
(verse feature): rhyme, meter=metre, enjambment, caesura, refrain, volta
rhyme: end rhyme, internal rhyme, slant rhyme=half rhyme, eye rhyme
(sound device): alliteration, assonance, consonance, onomatopoeia, rhyme
figure of speech: metaphor, simile, personification, hyperbole, metonymy, synecdoche, oxymoron, irony, understatement, euphemism, pun, alliteration
rhetorical device: anaphora, antithesis, chiasmus, rhetorical question, allusion, apostrophe, ellipsis, tricolon
(narrative technique): foreshadowing, flashback, symbolism, imagery, stream of consciousness, frame story=frame narrative, cliffhanger
irony: verbal irony, dramatic irony, situational irony
(element of fiction): plot, character, setting, theme, point of view, tone, style
(stage of a plot): exposition, rising action, climax, falling action, resolution=denouement=dénouement
(character role): protagonist, antagonist, narrator, foil, confidant
character: round character, flat character
narrator: first-person narrator, omniscient narrator, third-person limited narrator
(stage speech): dialogue, soliloquy, aside, prologue, epilogue
(concept of tragedy): hamartia=tragic flaw, catharsis, peripeteia, anagnorisis, nemesis, mimesis
(division of a work): act, scene, chapter, stanza, canto
(element of staging): costume, lighting, scenery, prop, makeup=make-up
(rhetorical appeal): ethos, pathos, logos, kairos
(canon of rhetoric): invention, arrangement, style, memory, delivery
(mode of writing): narration, description, exposition, argumentation
(part of an essay): introduction, body paragraph, conclusion, thesis statement, topic sentence
(element of an argument essay): claim, evidence, warrant, counterargument, rebuttal
(stage of writing): prewriting, drafting, revising, editing, proofreading
(use of a source): quotation, paraphrase, summary
citation style: MLA style=MLA, APA style=APA, Chicago style, Harvard style
(cultural movement): Renaissance, Baroque, Neoclassicism=neoclassicism, Romanticism, realism=Realism, naturalism=Naturalism, Symbolism, modernism=Modernism, postmodernism=Postmodernism
(literary circle): Harlem Renaissance, Lost Generation, Beat Generation, Bloomsbury Group, Lake Poets, metaphysical poets, Imagism, Transcendentalism
literary theory: formalism, New Criticism, structuralism, deconstruction, reader-response criticism, New Historicism, feminist criticism, Marxist criticism, postcolonial criticism, psychoanalytic criticism
epic=epic poem: Iliad, Odyssey, Aeneid, Epic of Gilgamesh, Beowulf, Divine Comedy, Paradise Lost, Mahabharata, Ramayana, Song of Roland
Shakespeare play: Hamlet, Macbeth, Othello, King Lear, Romeo and Juliet, The Tempest, A Midsummer Night's Dream, The Merchant of Venice, Twelfth Night, Much Ado About Nothing, As You Like It, Antony and Cleopatra
Greek tragedy: Oedipus Rex=Oedipus the King, Antigone, Medea, Oresteia, The Bacchae
play: A Doll's House, Death of a Salesman, The Crucible, Waiting for Godot, A Streetcar Named Desire, An Inspector Calls, The Importance of Being Earnest, Pygmalion
novel: Pride and Prejudice, Sense and Sensibility, Jane Eyre, Wuthering Heights, Frankenstein, Great Expectations, Oliver Twist, David Copperfield, Middlemarch, Dracula, Robinson Crusoe, Gulliver's Travels
novel: Moby-Dick=Moby Dick, The Scarlet Letter, Adventures of Huckleberry Finn=Huckleberry Finn, Uncle Tom's Cabin, The Great Gatsby, The Grapes of Wrath, Of Mice and Men, To Kill a Mockingbird, The Catcher in the Rye, Nineteen Eighty-Four, Animal Farm, Brave New World, Lord of the Flies, Ulysses, Mrs Dalloway
novel: Don Quixote, War and Peace, Anna Karenina, Crime and Punishment, Madame Bovary, Les Misérables, One Hundred Years of Solitude, Things Fall Apart, The Tale of Genji
(field of linguistics): phonetics, phonology, morphology, syntax, semantics, pragmatics, sociolinguistics, psycholinguistics, historical linguistics
(aspect of a language): grammar, vocabulary=lexicon, pronunciation, spelling=orthography, punctuation
(language skill): reading, writing, speaking, listening
(linguistic unit): phoneme, morpheme, syllable, word, phrase, clause, sentence
part of speech=word class: noun, verb, adjective, adverb, pronoun, preposition, conjunction, determiner, interjection
noun: proper noun, common noun, abstract noun, collective noun
pronoun: personal pronoun, possessive pronoun, relative pronoun, reflexive pronoun, demonstrative pronoun, interrogative pronoun, indefinite pronoun
verb: transitive verb, intransitive verb, auxiliary verb=helping verb, linking verb=copula
(non-finite verb form): infinitive, gerund, participle
(sentence function): subject, predicate, direct object, indirect object, complement, modifier
phrase: noun phrase, verb phrase, prepositional phrase, adjective phrase, adverb phrase
clause: main clause=independent clause, subordinate clause=dependent clause
sentence: simple sentence, compound sentence, complex sentence, compound-complex sentence
sentence: declarative sentence, interrogative sentence, imperative sentence, exclamatory sentence
(sentence error): sentence fragment, run-on sentence, dangling modifier, faulty parallelism
(grammatical category): tense, aspect, mood, voice, number, person, gender, case
tense: present tense, past tense, future tense, present perfect, past perfect=pluperfect
voice: active voice, passive voice
grammatical mood: indicative, subjunctive, imperative, conditional
grammatical case: nominative, accusative, genitive, dative, ablative, vocative, locative
punctuation mark: comma, full stop, colon, semicolon, apostrophe, question mark, exclamation mark=exclamation point, hyphen, dash, quotation mark
affix: prefix, suffix, infix, circumfix
morpheme: free morpheme, bound morpheme
(word formation process): compounding, derivation, blending, clipping, borrowing, conversion, back-formation, reduplication
(lexical relation): synonym, antonym, homonym, hyponym, hypernym
meaning: denotation, connotation
(part of a sign): signifier, signified, referent
(kind of sign): icon, index, symbol
speech sound: vowel, consonant
consonant: plosive, fricative, affricate, nasal, approximant, trill
(prosodic feature): stress, intonation, tone, rhythm
(language variety): dialect, sociolect, idiolect, register, slang, jargon, pidgin, creole
language family: Indo-European, Sino-Tibetan, Afroasiatic=Afro-Asiatic, Niger-Congo, Austronesian, Dravidian, Uralic, Turkic
Indo-European language: Germanic language, Romance language, Slavic language, Celtic language, Indo-Iranian language, Baltic language
Romance language: French, Spanish=Castilian, Italian, Portuguese, Romanian, Catalan, Occitan
Germanic language: English, German, Dutch, Swedish, Danish, Norwegian, Icelandic, Frisian, Afrikaans, Yiddish
Slavic language: Russian, Polish, Czech, Ukrainian, Bulgarian, Serbian, Slovak
Celtic language: Irish, Welsh, Scottish Gaelic, Breton, Cornish, Manx
language: English, French, Spanish, German, Russian, Arabic, Chinese, Japanese, Hindi, Portuguese, Bengali, Korean, Turkish, Swahili, Persian=Farsi
(ancient language): Latin, Greek, Sanskrit, Hebrew, Aramaic, Akkadian, Sumerian, Old Norse, Pali, Coptic
(stage of English): Old English=Anglo-Saxon, Middle English, Early Modern English, Modern English
(kind of writing system): alphabet, syllabary, abjad, abugida, logography
script: cuneiform, hieroglyphs=hieroglyphics, Latin alphabet=Roman alphabet, Greek alphabet, Cyrillic, Phoenician alphabet, Linear A, Linear B, runes, Devanagari, Chinese characters
(element of music): melody, harmony, rhythm, tempo, dynamics, timbre=tone color=tone colour, texture, form
(period of Western music): medieval music, Renaissance music, Baroque music, Classical period, Romantic music
music genre: jazz, blues, rock=rock music, pop=pop music, hip-hop=hip hop, country music, folk music, classical music, reggae, gospel, soul music, funk, disco, electronic music
jazz: swing, bebop, Dixieland, cool jazz, free jazz, hard bop, jazz fusion
(instrumental composition): symphony, concerto, sonata, string quartet, suite, overture, fugue, symphonic poem=tone poem, nocturne, étude
(vocal composition): opera, oratorio, cantata, mass, motet, madrigal, lied=art song, hymn
(part of an opera): aria, recitative, chorus, overture, libretto
musical form: binary form, ternary form, rondo, sonata form, theme and variations, strophic form
(section of sonata form): exposition, development, recapitulation, coda
(musical texture): monophony, homophony, polyphony, heterophony
(instrument family): string instrument=strings, woodwind=woodwind instrument, brass instrument, percussion=percussion instrument, keyboard instrument
string instrument: violin, viola, cello, double bass, harp, guitar, lute, banjo, sitar
woodwind: flute, oboe, clarinet, bassoon, saxophone, recorder, piccolo
brass instrument: trumpet, trombone, French horn, tuba, cornet
percussion: timpani, snare drum, bass drum, cymbal, xylophone, glockenspiel, tambourine
keyboard instrument: piano, harpsichord, organ, clavichord, synthesizer=synthesiser
musical instrument: piano, violin, guitar, flute, trumpet, drum, saxophone, cello, harp, clarinet
voice type: soprano, mezzo-soprano, alto=contralto, tenor, baritone, bass
scale=musical scale: major scale, minor scale, pentatonic scale, chromatic scale, whole-tone scale, blues scale
(scale degree): tonic, supertonic, mediant, subdominant, dominant, submediant, leading tone=leading note
(musical interval): semitone=half step, whole tone=whole step, minor third, major third, perfect fourth, perfect fifth, tritone, octave
(note value): whole note=semibreve, half note=minim, quarter note=crotchet, eighth note=quaver, sixteenth note=semiquaver
(notation symbol): clef, staff=stave, key signature, time signature, bar line, accidental, rest
tempo marking: largo, adagio, andante, moderato, allegro, presto
dynamic marking: pianissimo, mezzo forte, forte, fortissimo, crescendo, diminuendo=decrescendo
dance: ballet, modern dance, tap dance, waltz, tango, flamenco, minuet, salsa
visual art: painting, drawing, sculpture, printmaking, photography, ceramics=pottery, calligraphy, collage, mosaic
(element of art): line, shape, color=colour, texture, value, space, form
(principle of design): balance, contrast, emphasis, rhythm, unity, proportion, movement
(property of colour): hue, saturation, brightness
color=colour: red, orange, yellow, green, blue, violet=purple, black, white, brown
(painting medium): oil paint, watercolor=watercolour, tempera, acrylic, fresco, gouache, encaustic
(drawing medium): pencil, charcoal, chalk, ink, pastel
(painting genre): portrait, landscape, still life, history painting, genre painting
(painting technique): chiaroscuro, sfumato, impasto, foreshortening, linear perspective, glazing, trompe l'oeil
printmaking: woodcut, engraving, etching, lithography, screen printing=silkscreen, linocut
(sculpture method): carving, modeling=modelling, casting, assemblage
(sculpture material): marble, bronze, wood, clay, ivory, limestone, plaster
art movement: Impressionism, Post-Impressionism, Expressionism, Cubism, Fauvism, Futurism, Dada=Dadaism, Surrealism, Abstract Expressionism, Pop Art=pop art, Minimalism, Art Nouveau, Constructivism, conceptual art, De Stijl
(historical style): Romanesque, Gothic, Renaissance, Mannerism, Baroque, Rococo, Neoclassicism, Romanticism
architectural style: Gothic Revival, Art Nouveau, Art Deco, Bauhaus, International Style, Brutalism, Beaux-Arts, Deconstructivism
artwork: Mona Lisa, The Last Supper, The School of Athens, The Birth of Venus, The Night Watch, Las Meninas, The Starry Night, The Scream, Guernica, Les Demoiselles d'Avignon
museum: Louvre, British Museum, Metropolitan Museum of Art, Uffizi, Prado, Museum of Modern Art=MoMA, National Gallery, Hermitage, Musée d'Orsay
classical order: Doric order=Doric, Ionic order=Ionic, Corinthian order=Corinthian, Tuscan order, Composite order
(part of a classical temple): column, architrave, frieze, cornice, pediment, stylobate, cella
(architectural element): arch, vault, dome, column, buttress, spire, lintel, facade=façade
vault: barrel vault, groin vault, rib vault=ribbed vault, fan vault
(part of a church): nave, aisle, transept, apse, choir, narthex, crypt, clerestory
(part of a mosque): minaret, mihrab, minbar, dome, courtyard
(part of a castle): keep, motte, bailey, moat, drawbridge, gatehouse, curtain wall
building: temple, cathedral, palace, castle, mosque, pyramid, ziggurat, amphitheater=amphitheatre, pagoda, skyscraper, tomb
monument: Parthenon, Pantheon, Colosseum, Hagia Sophia, St. Peter's Basilica=St Peter's Basilica, Notre-Dame=Notre Dame, Taj Mahal, Great Pyramid of Giza=Great Pyramid, Great Wall of China=Great Wall, Eiffel Tower, Westminster Abbey, Alhambra, Forbidden City
(film role): director, producer, screenwriter, actor, cinematographer, editor, composer
(stage of filmmaking): development, pre-production, production, post-production, distribution
camera shot: close-up, medium shot, long shot=wide shot, tracking shot, point-of-view shot
(camera setting): aperture, shutter speed, ISO, focal length, white balance
(Hamlet character): Hamlet, Ophelia, Claudius, Gertrude, Polonius, Laertes, Horatio
(Macbeth character): Macbeth, Lady Macbeth, Banquo, Macduff, Duncan, Malcolm
(Romeo and Juliet character): Romeo, Juliet, Mercutio, Tybalt, Benvolio, Friar Laurence
poem: The Waste Land, The Raven, Ozymandias, The Rime of the Ancient Mariner, Leaves of Grass, The Canterbury Tales, The Faerie Queene, The Road Not Taken, Dulce et Decorum Est
(life writing): biography, autobiography, diary, letter, travelogue
essay: narrative essay, descriptive essay, expository essay, argumentative essay=persuasive essay
(element of the rhetorical situation): audience, purpose, context, genre, author
(reading strategy): skimming, scanning, annotating, summarizing=summarising, close reading
(reference work): dictionary, encyclopedia=encyclopaedia, thesaurus, atlas, almanac
(stage type): proscenium stage, thrust stage, theater in the round=theatre in the round, traverse stage
(theatre tradition): commedia dell'arte, Noh, kabuki, epic theater=epic theatre, Theatre of the Absurd, vaudeville, pantomime
(degree of an adjective): positive degree, comparative, superlative
article: definite article, indefinite article
conjunction: coordinating conjunction, subordinating conjunction, correlative conjunction
subordinate clause: relative clause=adjective clause, adverbial clause=adverb clause, noun clause
(grammatical person): first person, second person, third person
(grammatical number): singular, plural, dual
(semantic role): agent, patient, experiencer, instrument, recipient
(part of a syllable): onset, nucleus, coda
(speech organ): lips, tongue, teeth, alveolar ridge, hard palate, soft palate=velum, vocal folds=vocal cords
(phonological process): assimilation, dissimilation, elision, epenthesis, metathesis, lenition
(semantic change): broadening, narrowing, amelioration, pejoration
(conversational maxim): maxim of quantity, maxim of quality, maxim of relevance=maxim of relation, maxim of manner
(attitude to usage): prescriptivism, descriptivism
(morphological language type): isolating language, agglutinative language, fusional language, polysynthetic language
(variety of English): American English, British English, Australian English, Canadian English, Indian English, African American Vernacular English=AAVE
Semitic language: Arabic, Hebrew, Aramaic, Amharic, Akkadian, Maltese
(South Asian language): Hindi, Urdu, Bengali, Punjabi, Tamil, Telugu, Marathi, Gujarati
(musical mode): Ionian mode, Dorian mode, Phrygian mode, Lydian mode, Mixolydian mode, Aeolian mode
triad: major triad, minor triad, diminished triad, augmented triad
cadence: perfect cadence=authentic cadence, plagal cadence, imperfect cadence=half cadence, interrupted cadence=deceptive cadence
(musical articulation): legato, staccato, pizzicato, tremolo, vibrato, glissando
(song section): verse, chorus, bridge, intro, outro
ensemble: orchestra, choir, string quartet, big band, brass band
opera: The Marriage of Figaro, Don Giovanni, The Magic Flute, Carmen, La traviata, Aida, La bohème, Tristan und Isolde
ballet: Swan Lake, The Nutcracker, The Rite of Spring, Giselle, The Sleeping Beauty, The Firebird
(pictorial plane): foreground, middle ground, background
(colour class): primary color=primary colour, secondary color=secondary colour, tertiary color=tertiary colour
(painting support): canvas, panel, paper, plaster
(religious art object): altarpiece, icon, illuminated manuscript, reliquary, stained glass, tapestry
(photographic process): daguerreotype, calotype, collodion process, tintype, digital photography
(film movement): German Expressionism, Soviet montage, Italian neorealism, French New Wave, film noir
(film transition): cut, dissolve, fade, wipe
(Animal Farm character): Snowball, Squealer, Boxer, Old Major, Clover, Mollie
(literary theme): love, death, power, ambition, revenge, identity, justice, fate, betrayal, war
(literary prize): Nobel Prize in Literature, Pulitzer Prize, Booker Prize, National Book Award, Hugo Award
(entertainment award): Academy Award=Oscar, Grammy Award=Grammy, Emmy Award=Emmy, Tony Award, BAFTA, Golden Globe
film: Citizen Kane, Casablanca, The Godfather, Star Wars, Metropolis, Battleship Potemkin, Psycho, The Jazz Singer, Gone with the Wind
(film genre): western, musical, comedy, horror, documentary, science fiction, thriller, animation
rock=rock music: rock and roll, punk rock, heavy metal, progressive rock, psychedelic rock, grunge, folk rock
(famous sculpture): Venus de Milo, Discobolus, Laocoön, Pietà, The Thinker, Winged Victory of Samothrace, Statue of Liberty, Terracotta Army
palace: Palace of Versailles, Buckingham Palace, Hampton Court, Winter Palace, Topkapi Palace, Escorial, Schönbrunn Palace
cathedral: Chartres Cathedral, Canterbury Cathedral, St Paul's Cathedral=St. Paul's Cathedral, Florence Cathedral, Cologne Cathedral, Durham Cathedral, Reims Cathedral
(Greek vessel): amphora, krater, kylix, hydria, lekythos
(historic instrument): lyre, aulos, viol, shawm, sackbut, hurdy-gurdy, dulcimer
work of art=artwork: painting, sculpture, poem, novel, play, opera, song, film=movie, symphony, drawing, photograph, mosaic
sculpture: statue, bust, relief
artist: painter, sculptor, poet, composer, architect, actor, singer, playwright=dramatist, novelist, dancer, photographer, film director
musician: composer, singer, conductor, pianist, violinist
art form: painting, sculpture, architecture, music, literature, theater=theatre, dance, cinema, photography
literary work: poem, novel, play, short story, essay, memoir
poetry: epic poetry, lyric poetry, dramatic poetry
(form of language): prose, verse
(mode of language): spoken language=speech, written language=writing, sign language
(level of language): grammar, vocabulary=lexicon, pronunciation, spelling=orthography, meaning, punctuation
(written sign): letter, digit=numeral, punctuation mark, hieroglyph, rune, diacritic
(language by role): official language, native language=mother tongue=first language, foreign language, lingua franca, liturgical language
(aspect of a word): etymology, pronunciation, spelling, definition, part of speech
(means of transmission): manuscript, printed book, inscription, oral tradition, recording
(kind of text): letter, speech, diary, biography, chronicle, report, review, pamphlet, sermon, textbook
(theme of literature): love, death, nature, war, guilt, identity, revenge, ambition, loneliness, fate, power
(contributor to a book): author=writer, publisher, translator, editor, illustrator, critic, printer
artistic style=art style: Romanesque, Gothic, Renaissance, Baroque, Rococo, Neoclassicism, Romanticism, Realism, Impressionism, Expressionism, Art Nouveau, Cubism, Surrealism, Pop Art, Minimalism
(cultural venue): museum, theater, library, gallery, concert hall, cinema, salon, coffeehouse, academy
building: chapel, cathedral, palace, temple, tower, town hall, mosque, castle, villa, skyscraper, tenement
(part of a building): facade=façade, roof, wall, column=pillar, window, door, dome, staircase=stairs, foundation, ceiling, floor, arch, courtyard
(material of art): marble, bronze, wood, canvas, paper, clay, ivory, glass, gold, parchment, plaster
(stage in the life of a work): composition, rehearsal, premiere, publication, translation, reception, adaptation, restoration
(element of a performance): scenery=set, costume, lighting, prop, makeup, choreography, script
musical instrument: piano, violin, cello, flute, oboe, clarinet, trumpet, trombone, guitar, harp, organ, drum, harpsichord, saxophone, lute
(quality of an interval): consonance, dissonance
color=colour: red, blue, green, yellow, orange, purple, pink, brown, black, white, gray=grey
(major library): Library of Congress, British Library, Bodleian Library, Library of Alexandria
prize=award: Nobel Prize, Pulitzer Prize, Academy Award=Oscar, Fields Medal, Turing Award
`;
