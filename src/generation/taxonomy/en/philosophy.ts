import type { SubjectTaxonomy } from '../Taxonomy';

export const PHILOSOPHY: SubjectTaxonomy = `
(branch of philosophy): metaphysics, epistemology=theory of knowledge, ethics=moral philosophy, logic, aesthetics=esthetics, political philosophy, philosophy of mind, philosophy of science, philosophy of language, philosophy of religion
ethics=moral philosophy: metaethics=meta-ethics, normative ethics, applied ethics, descriptive ethics
applied ethics: bioethics, business ethics, environmental ethics, animal ethics
(period of philosophy): ancient philosophy, medieval philosophy, modern philosophy, contemporary philosophy
(philosophical tradition): Western philosophy, Indian philosophy, Chinese philosophy, Islamic philosophy, African philosophy
(modern philosophical tradition): analytic philosophy, continental philosophy
(ancient philosophical school): Stoicism, Epicureanism, Cynicism, Skepticism=Scepticism, Platonism, Aristotelianism, Pythagoreanism, Neoplatonism
(ancient philosophical group): Stoics, Epicureans, Cynics, Sophists, Skeptics=Sceptics, Pythagoreans, Peripatetics
(Athenian school): Academy, Lyceum, Stoa
(Chinese school of thought): Confucianism, Daoism=Taoism, Legalism, Mohism
(Indian school of thought): Vedanta, Samkhya, Yoga, Nyaya, Vaisheshika, Mimamsa, Charvaka
(philosophical movement): existentialism, phenomenology, pragmatism, logical positivism=logical empiricism, structuralism, post-structuralism=poststructuralism, German idealism, critical theory, scholasticism, transcendentalism
(view on the meaning of life): existentialism, nihilism, absurdism, hedonism, humanism
(existentialist concept): authenticity, bad faith, angst, facticity, absurdity
(epistemological position): rationalism, empiricism, skepticism=scepticism, relativism, pragmatism
(theory of justification): foundationalism, coherentism, reliabilism, infinitism
(view on the basis of justification): internalism, externalism
(source of knowledge): perception, reason, memory, testimony, introspection, intuition, revelation
(condition of knowledge): truth, belief, justification
knowledge: a priori knowledge, a posteriori knowledge
knowledge: propositional knowledge, procedural knowledge=know-how, knowledge by acquaintance
proposition: analytic proposition=analytic statement, synthetic proposition=synthetic statement
truth: necessary truth, contingent truth
(theory of truth): correspondence theory, coherence theory, pragmatic theory, deflationary theory
(theory of perception): direct realism=naive realism, indirect realism=representative realism, idealism, phenomenalism
quality: primary quality, secondary quality
(Kantian object): phenomenon, noumenon=thing-in-itself
(metaphysical position): materialism=physicalism, idealism, dualism, neutral monism, panpsychism, solipsism
(view on the number of substances): monism, dualism, pluralism
dualism: substance dualism=Cartesian dualism, property dualism, epiphenomenalism, occasionalism, parallelism
(theory of mind): behaviorism=behaviourism, identity theory, functionalism, eliminative materialism=eliminativism, dualism
(view on universals): realism, nominalism, conceptualism
(ontological category): substance, property, relation, event
(metaphysical contrast): essence, existence, form, matter, potentiality, actuality
(aspect of a person): body, mind, soul
(Aristotelian cause): material cause, formal cause, efficient cause, final cause
(classical element): earth, water, air, fire, aether
(part of the Platonic soul): reason, spirit, appetite
(view on free will): hard determinism, compatibilism=soft determinism, libertarianism, fatalism
(view on time): presentism, eternalism, growing block theory
(dialectical moment): thesis, antithesis, synthesis
thought experiment: trolley problem, Chinese room, brain in a vat, veil of ignorance, experience machine, Ship of Theseus, allegory of the cave=Allegory of the Cave, evil demon, ring of Gyges, Mary's room
paradox: liar paradox, Zeno's paradoxes, sorites paradox, Russell's paradox, raven paradox
(philosophical problem): problem of evil, problem of induction, mind-body problem, problem of other minds, is-ought problem, Gettier problem, Euthyphro dilemma, problem of universals
ethical theory=moral theory: consequentialism, deontology=deontological ethics, virtue ethics, divine command theory, natural law theory, contractarianism, care ethics=ethics of care, situation ethics
consequentialism: utilitarianism, ethical egoism
ethical theory: utilitarianism, Kantian ethics=Kantianism, virtue ethics, ethical egoism, natural law theory
utilitarianism: act utilitarianism, rule utilitarianism, preference utilitarianism, negative utilitarianism
(metaethical position): moral realism, moral relativism, emotivism, prescriptivism, error theory, subjectivism
(view on moral statements): cognitivism, non-cognitivism=noncognitivism
imperative: categorical imperative, hypothetical imperative
duty: perfect duty, imperfect duty, prima facie duty
(moral principle): categorical imperative, principle of utility=greatest happiness principle, harm principle, Golden Rule, doctrine of double effect, golden mean=doctrine of the mean, difference principle
value: intrinsic value, instrumental value
virtue: courage=fortitude, temperance=moderation, justice, wisdom=prudence, honesty, generosity, humility, compassion, patience
theological virtue: faith, hope, charity
vice: pride, greed=avarice, lust, envy, gluttony, wrath, sloth, cowardice
(Greek ethical concept): eudaimonia, arete, phronesis, ataraxia, akrasia, telos
justice: distributive justice, retributive justice, restorative justice, procedural justice
(moral controversy): abortion, euthanasia, capital punishment=death penalty, cloning, animal testing, surrogacy
euthanasia: active euthanasia, passive euthanasia
(just war category): jus ad bellum, jus in bello, jus post bellum
(just war criterion): just cause, legitimate authority, right intention, last resort, proportionality
(environmental outlook): anthropocentrism, biocentrism, ecocentrism
reasoning: deduction=deductive reasoning, induction=inductive reasoning, abduction=abductive reasoning, analogy=analogical reasoning
(part of an argument): premise, conclusion, inference
(virtue of an argument): validity, soundness, cogency, consistency
(part of a conditional): antecedent, consequent
(logical condition): necessary condition, sufficient condition
(argument form): modus ponens, modus tollens, hypothetical syllogism, disjunctive syllogism, reductio ad absurdum, constructive dilemma
logical connective: conjunction, disjunction, negation, conditional=implication, biconditional
(related conditional): converse, inverse, contrapositive
(statement by truth value): tautology, contradiction, contingency
logic: propositional logic, predicate logic=first-order logic, modal logic, fuzzy logic, informal logic
(law of thought): law of identity, law of non-contradiction=law of noncontradiction, law of excluded middle
fallacy: ad hominem, straw man=strawman, slippery slope, false dilemma=false dichotomy, begging the question=circular reasoning, red herring, appeal to authority, hasty generalization=hasty generalisation, equivocation, appeal to ignorance, false cause, affirming the consequent, denying the antecedent
(view of science): inductivism, falsificationism, verificationism, scientific realism, instrumentalism
(stage of science in Kuhn): normal science, crisis, paradigm shift=scientific revolution
(philosophical work): Republic, Nicomachean Ethics, Meditations on First Philosophy, Critique of Pure Reason, Summa Theologica=Summa Theologiae, Being and Time, Being and Nothingness, Thus Spoke Zarathustra, Tractatus Logico-Philosophicus=Tractatus, Philosophical Investigations, A Treatise of Human Nature, Phenomenology of Spirit
Platonic dialogue: Republic, Apology, Phaedo, Symposium, Meno, Crito, Euthyphro, Timaeus, Theaetetus
(position on God): theism, atheism, agnosticism, deism, pantheism
theism: monotheism, polytheism, henotheism
(early form of belief): animism, totemism, shamanism, ancestor worship
(argument for God): ontological argument, cosmological argument, teleological argument=design argument=argument from design, moral argument, Pascal's wager
(divine attribute): omnipotence, omniscience, omnibenevolence, omnipresence, transcendence, immanence
evil: moral evil, natural evil
religion: Christianity, Islam, Judaism, Hinduism, Buddhism, Sikhism, Jainism, Zoroastrianism, Shinto, Daoism=Taoism, Confucianism, Baháʼí Faith=Baha'i Faith
(religious adherent): Christian, Muslim, Jew, Hindu, Buddhist, Sikh, Jain, Zoroastrian
Christianity: Catholicism=Roman Catholicism, Protestantism, Eastern Orthodoxy, Oriental Orthodoxy, Mormonism
Protestantism: Lutheranism, Calvinism, Anglicanism, Methodism, Anabaptism, Pentecostalism, Quakerism
Christian church: Catholic Church=Roman Catholic Church, Eastern Orthodox Church=Orthodox Church, Church of England=Anglican Church, Church of Scotland, Lutheran Church, Methodist Church, Coptic Church
Protestant: Lutheran, Calvinist, Anglican, Methodist, Baptist, Quaker, Anabaptist
(early Christian heresy): Arianism, Gnosticism, Nestorianism, Pelagianism, Donatism, Monophysitism
Islam: Sunni Islam=Sunnism, Shia Islam=Shi'ism=Shiism, Ibadism, Sufism
Judaism: Orthodox Judaism, Conservative Judaism, Reform Judaism, Reconstructionist Judaism
(ancient Jewish group): Pharisees, Sadducees, Essenes, Zealots
Buddhism: Theravada=Theravada Buddhism, Mahayana=Mahayana Buddhism, Vajrayana=Tantric Buddhism
Hinduism: Vaishnavism, Shaivism, Shaktism, Smartism
sacred text=scripture: Bible, Quran=Qur'an=Koran, Talmud, Vedas, Bhagavad Gita, Guru Granth Sahib, Tripitaka=Pali Canon, Avesta, Tao Te Ching=Daodejing, Analects
(part of the Bible): Old Testament=Hebrew Bible=Tanakh, New Testament, Apocrypha
(book of the Bible): Genesis, Exodus, Leviticus, Deuteronomy, Psalms, Proverbs, Ecclesiastes, Acts of the Apostles, Book of Revelation
gospel: Gospel of Matthew, Gospel of Mark, Gospel of Luke, Gospel of John
(Hindu text): Vedas, Upanishads, Mahabharata, Ramayana, Puranas
(source of Islamic law): Quran=Qur'an=Koran, hadith=Hadith, ijma, qiyas
place of worship: church, mosque, synagogue, temple, gurdwara, shrine
religious leader: priest, imam, rabbi, guru, lama, pastor
(church office): pope, cardinal, archbishop, bishop, priest, deacon, abbot
religious order: Benedictines, Franciscans, Dominicans, Jesuits=Society of Jesus, Cistercians, Augustinians, Carmelites
(religious practice): prayer, fasting, pilgrimage, meditation, sacrifice, almsgiving, preaching
sacrament: baptism, Eucharist=Holy Communion, confirmation, confession=penance, marriage=matrimony, ordination=holy orders, anointing of the sick
(Christian doctrine): Trinity, incarnation, resurrection, atonement, original sin, predestination, transubstantiation
(pillar of Islam): shahada=shahadah, salat=salah, zakat=zakah, sawm, hajj=Hajj
religious festival: Christmas, Easter, Pentecost, Passover=Pesach, Hanukkah, Yom Kippur, Rosh Hashanah, Eid al-Fitr, Eid al-Adha, Diwali, Holi, Vesak=Wesak
(state after death): heaven=paradise, hell, purgatory, limbo
(Indian religious concept): karma, dharma, samsara, moksha=nirvana, atman, ahimsa, Brahman
(mark of existence): dukkha, anicca=impermanence, anatta=no-self
(Buddhist teaching): Four Noble Truths, Eightfold Path=Noble Eightfold Path, Five Precepts, Three Jewels, dependent origination
(Confucian virtue): ren, li, yi, filial piety=xiao
Hindu deity: Brahma, Vishnu, Shiva, Ganesha, Lakshmi, Saraswati, Indra, Durga, Hanuman
Greek deity: Zeus, Hera, Poseidon, Athena, Apollo, Artemis, Aphrodite, Ares, Hermes, Hades, Demeter, Dionysus, Hephaestus
Egyptian deity: Ra, Osiris, Isis, Horus, Anubis, Amun, Thoth, Aten, Hathor
Norse deity: Odin, Thor, Loki, Freya=Freyja, Baldr, Frigg
(Platonic realm): world of Forms, world of appearances
(Humean perception): impression, idea
(Cartesian idea): innate idea, adventitious idea, invented idea
(Kantian faculty): sensibility, understanding, reason, judgment=judgement
(Nietzschean concept): will to power, eternal recurrence=eternal return, Übermensch=overman, ressentiment, slave morality, master morality
(concept of contract theory): state of nature, social contract, general will, original position, natural rights
mental state: belief, desire, intention, emotion, sensation, perception
(criterion of personal identity): bodily continuity, psychological continuity, soul theory, narrative identity
(modality): necessity, possibility, contingency, impossibility
(aspect of meaning): sense, reference
(speech act): locutionary act, illocutionary act, perlocutionary act
definition: lexical definition, stipulative definition, ostensive definition, persuasive definition, operational definition
(term of a syllogism): major term, minor term, middle term
quantifier: universal quantifier, existential quantifier
fallacy: formal fallacy, informal fallacy
pleasure: higher pleasure, lower pleasure
(theory of well-being): hedonism, desire satisfaction theory, objective list theory
(Thomist kind of law): eternal law, divine law, natural law, human law
(aesthetic category): beauty, sublime, picturesque, grotesque, ugliness
(theory of art): imitation theory, expression theory, formalism, institutional theory
(stance on other religions): exclusivism, inclusivism, pluralism
revelation: general revelation, special revelation
(religious experience): vision, conversion, miracle, mystical experience
theodicy: Augustinian theodicy, Irenaean theodicy, free will defense=free will defence
(person of the Trinity): God the Father, God the Son, Holy Spirit=Holy Ghost
(season of the church year): Advent, Christmas, Epiphany, Lent, Easter, Pentecost
(day of Holy Week): Palm Sunday, Maundy Thursday, Good Friday, Easter Sunday
(supernatural being): angel, demon, jinn, ghost, deity
(place of pilgrimage): Mecca, Jerusalem, Varanasi, Lourdes, Santiago de Compostela, Bodh Gaya, Amritsar, Canterbury
(school of Islamic law): Hanafi, Maliki, Shafi'i, Hanbali
(Jewish text): Torah, Mishnah, Gemara, Midrash, Zohar
(Hindu path): karma yoga, bhakti yoga, jnana yoga, raja yoga
Veda: Rigveda=Rig Veda, Samaveda, Yajurveda, Atharvaveda
(Hindu aim of life): dharma, artha, kama, moksha
(Buddhist school): Zen=Chan Buddhism, Pure Land Buddhism, Tibetan Buddhism, Nichiren Buddhism
(Buddhist jewel): Buddha, Dharma=Dhamma, Sangha
(Sikh article of faith): kesh, kara, kanga, kirpan, kachera
(Chinese cosmological concept): yin, yang, qi, Dao=Tao, wu wei
Mesopotamian deity: Marduk, Ishtar=Inanna, Enlil, Enki, Anu, Shamash, Tiamat
Greek hero: Achilles, Odysseus, Heracles=Hercules, Theseus, Perseus, Jason, Hector, Orpheus
(mythical creature): dragon, centaur, Minotaur, sphinx, phoenix, unicorn, griffin, Cyclops
(biblical event): Creation, Fall, Flood, Exodus, Babylonian exile=Babylonian captivity, Last Supper, Crucifixion, Ascension
(Jewish ritual object): menorah, mezuzah, tallit, tefillin, kippah, shofar
(Christian creed or prayer): Apostles' Creed, Nicene Creed, Lord's Prayer, Hail Mary, Athanasian Creed
(church furnishing): altar, font, pulpit, lectern, pew, tabernacle
(biblical town): Jerusalem, Bethlehem, Nazareth, Jericho, Capernaum, Hebron, Samaria
(ancient patriarchal see): Rome, Constantinople, Alexandria, Antioch, Jerusalem
(element of the Eightfold Path): right view=right understanding, right intention, right speech, right action, right livelihood, right effort, right mindfulness, right concentration
(Buddhist poison): greed, hatred, ignorance=delusion
(Buddhist aggregate): form, sensation, perception, mental formation, consciousness
(religious ascetic): monk, nun, hermit, friar, sadhu, dervish
(new religious movement): Scientology, Wicca, Rastafari, Jehovah's Witnesses, Christian Science, Unification Church, Falun Gong
(branch of theology): Christology, soteriology, eschatology, ecclesiology, pneumatology
(Roman deity): Jupiter, Juno, Minerva, Mars, Venus, Neptune, Diana, Vulcan, Janus, Vesta, Bacchus
(liberal art): grammar, rhetoric, logic, arithmetic, geometry, music, astronomy
(divination practice): astrology, augury, oracle, tarot, palmistry
(theoretical virtue): simplicity=parsimony, explanatory power, predictive power, coherence, testability
(field of inquiry): science, philosophy, religion, art, mathematics, history
(subject of philosophical inquiry): truth, freedom, justice, happiness, beauty, existence=being, time, death, God, knowledge, causality=causation, consciousness, language
(human faculty): reason, will, conscience, perception, emotion, imagination, memory, intuition, desire
(philosophical position): rationalism, empiricism, idealism, materialism=physicalism, skepticism=scepticism, relativism, positivism, existentialism, pragmatism, nihilism, utilitarianism, determinism, dualism, Stoicism
(area of philosophy): ethics=moral philosophy, logic, epistemology=theory of knowledge, metaphysics, aesthetics, political philosophy, philosophy of language, philosophy of science, philosophy of mind, philosophy of law=legal philosophy, philosophy of religion
metaphysics: ontology
ethical theory=moral theory: consequentialism, deontology, virtue ethics, care ethics, divine command theory, contractualism
(philosophical method): conceptual analysis, thought experiment, dialectic=dialectics, methodic doubt, reflective equilibrium, phenomenological description
(element of inquiry): hypothesis, definition, proof, axiom, counterexample, paradox, law of nature, observation, prediction, analogy, generalization=generalisation, dilemma
(way of explaining the world): science, religion, mythology, superstition, pseudoscience, magic
virtue: loyalty, courage=bravery, wisdom, temperance=moderation, honesty, humility, compassion, patience, generosity, piety, benevolence, justice, gratitude
vice: greed=avarice, cruelty, cowardice, envy, spite, laziness=sloth, arrogance, dishonesty
(morally relevant feature): intention, consequence, character, consent, duty, harm
(moral status of an act): obligation, permission, prohibition, supererogation
(content of the mind): belief, desire, sensation, intention, memory, concept, emotion
(epistemic state): certainty, doubt, ignorance, opinion, faith
(hedonic state): pleasure, pain=suffering
(moral pole): good=goodness, evil
(religious figure): prophet, saint, priest, monk, heretic, missionary, pilgrim, angel, apostle, martyr
(religious act): prayer, sacrifice, baptism, fasting, pilgrimage, preaching, confession, meditation, procession, almsgiving
(theological concept): sin, grace, salvation, revelation, creation, resurrection, repentance, Trinity, covenant, incarnation
(person by belief): Christian, Muslim, Jew, Hindu, Buddhist, Sikh, atheist, agnostic, pagan
Christian: Protestant, Catholic=Roman Catholic, Orthodox Christian
(teaching): doctrine=dogma=tenet, heresy, parable, commandment
sacred text=scripture: Bible, Quran=Qur'an=Koran, Vedas, Avesta, Guru Granth Sahib
(learned writing): treatise, dialogue, commentary, letter, encyclopedia, dictionary, essay, aphorism
(system of norms): morality, law, etiquette, custom
(ideal of the Enlightenment): reason, tolerance=toleration, progress, liberty, natural rights, secularism
`;
