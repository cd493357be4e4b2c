import type { SubjectTaxonomy } from '../Taxonomy';

export const PSYCHOLOGY: SubjectTaxonomy = `
(school of psychology): structuralism, functionalism, behaviorism=behaviourism, psychoanalysis, Gestalt psychology, humanistic psychology=humanism, cognitive psychology=cognitivism
(psychological approach): biological approach, cognitive approach, behaviorist approach=behaviourist approach, psychodynamic approach, humanistic approach, evolutionary approach
(field of psychology): clinical psychology, developmental psychology, social psychology, cognitive psychology, educational psychology, forensic psychology, health psychology, industrial-organizational psychology=I-O psychology, personality psychology, biological psychology=biopsychology, sport psychology
(mental health professional): psychologist, psychiatrist, counselor=counsellor, social worker, psychiatric nurse
(source of individual difference): nature=heredity, nurture
research method: experiment, survey, case study, observation, interview, focus group, archival research, content analysis, meta-analysis
research: quantitative research, qualitative research, mixed methods research
research: basic research, applied research
research: experimental research, correlational research, descriptive research
(study over time): longitudinal study=longitudinal research, cross-sectional study=cross-sectional research, sequential study
experiment: laboratory experiment=lab experiment, field experiment, natural experiment, quasi-experiment
experimental design: independent groups design=between-subjects design, repeated measures design=within-subjects design, matched pairs design
observation: naturalistic observation, participant observation, controlled observation
interview: structured interview, semi-structured interview, unstructured interview
question: open question=open-ended question, closed question=closed-ended question
variable: independent variable, dependent variable, confounding variable=confound, control variable
(group in an experiment): experimental group=treatment group, control group
(experimental control): random assignment=random allocation, counterbalancing, blinding, standardization=standardisation
(element of the scientific method): observation, hypothesis, prediction, experiment, theory, conclusion
(section of a research report): abstract, introduction, method, results, discussion, references
(quality of a measure): reliability, validity, objectivity, generalizability=generalisability
validity: internal validity, external validity, construct validity, face validity, content validity, criterion validity
reliability: test-retest reliability, inter-rater reliability=interrater reliability, internal consistency
(threat to a study): demand characteristics, experimenter bias, placebo effect, Hawthorne effect, social desirability bias, sampling bias, order effect, attrition
(research ethics requirement): informed consent, debriefing, confidentiality, right to withdraw, protection from harm
(classic psychology study): Stanford prison experiment, Milgram experiment, Asch conformity experiment, Bobo doll experiment, Little Albert experiment, Robbers Cave experiment, Strange Situation, marshmallow test
(brain study technique): fMRI=functional magnetic resonance imaging, EEG=electroencephalography, PET=positron emission tomography, CT scan, transcranial magnetic stimulation=TMS, post-mortem examination
(brain hemisphere): left hemisphere, right hemisphere
(mental process): perception, attention, memory, learning, language, reasoning, problem solving=problem-solving, decision making=decision-making, imagination
(component of an attitude): cognition, affect, behavior=behaviour
(stage of sensory processing): sensation, transduction, perception
(sensory threshold): absolute threshold, difference threshold=just noticeable difference=JND
(direction of processing): bottom-up processing, top-down processing
(Gestalt principle): proximity, similarity, closure, continuity=good continuation, figure-ground, common fate
depth cue: binocular cue, monocular cue
depth cue: retinal disparity=binocular disparity, convergence, linear perspective, interposition=occlusion, relative size, motion parallax, texture gradient
(theory of color vision): trichromatic theory, opponent-process theory
visual illusion: Müller-Lyer illusion, Ponzo illusion, Ames room, Necker cube, moon illusion
attention: selective attention, divided attention, sustained attention
(state of consciousness): wakefulness, sleep, hypnosis, meditation, coma, daydreaming
sleep: REM sleep=rapid eye movement sleep, non-REM sleep=NREM sleep
brain wave: alpha wave, beta wave, theta wave, delta wave, gamma wave
sleep disorder: insomnia, narcolepsy, sleep apnea=sleep apnoea, sleepwalking=somnambulism, night terror, restless leg syndrome
biological rhythm: circadian rhythm, ultradian rhythm, infradian rhythm
(dream content): manifest content, latent content
learning: classical conditioning=Pavlovian conditioning, operant conditioning=instrumental conditioning, observational learning=social learning, habituation, latent learning, insight learning, imprinting
(element of classical conditioning): unconditioned stimulus=UCS, unconditioned response=UCR, conditioned stimulus, conditioned response, neutral stimulus
(conditioning process): acquisition, extinction, spontaneous recovery, stimulus generalization=stimulus generalisation, stimulus discrimination, shaping
(operant consequence): positive reinforcement, negative reinforcement, positive punishment, negative punishment
reinforcement: positive reinforcement, negative reinforcement
reinforcer: primary reinforcer, secondary reinforcer=conditioned reinforcer
reinforcement schedule: fixed ratio schedule=fixed-ratio schedule, variable ratio schedule=variable-ratio schedule, fixed interval schedule=fixed-interval schedule, variable interval schedule=variable-interval schedule, continuous reinforcement
(step of observational learning): attention, retention, reproduction, motivation
(memory process): encoding, storage, retrieval, consolidation, forgetting
memory: sensory memory=sensory register, short-term memory=STM=working memory, long-term memory=LTM
sensory memory: iconic memory, echoic memory, haptic memory
long-term memory: explicit memory=declarative memory, implicit memory=nondeclarative memory=non-declarative memory
explicit memory: episodic memory, semantic memory
long-term memory: episodic memory, semantic memory, procedural memory, prospective memory
(component of working memory): central executive, phonological loop, visuospatial sketchpad=visuo-spatial sketchpad, episodic buffer
encoding: semantic encoding, visual encoding, acoustic encoding
retrieval: recall, recognition, relearning
(memory strategy): rehearsal, chunking, method of loci, acronym, spaced repetition=distributed practice, visualization=visualisation
(cause of forgetting): decay, interference, retrieval failure, encoding failure, repression
interference: proactive interference, retroactive interference
amnesia: anterograde amnesia, retrograde amnesia, infantile amnesia=childhood amnesia
(memory effect): primacy effect, recency effect, misinformation effect, spacing effect, testing effect, self-reference effect
(problem-solving strategy): algorithm, heuristic, trial and error, insight
heuristic: availability heuristic, representativeness heuristic, anchoring, affect heuristic
cognitive bias: confirmation bias, hindsight bias, self-serving bias, fundamental attribution error, actor-observer bias, halo effect, framing effect, overconfidence, loss aversion, just-world hypothesis, false consensus effect
thinking: convergent thinking, divergent thinking
intelligence: fluid intelligence, crystallized intelligence=crystallised intelligence, emotional intelligence
intelligence: analytical intelligence, creative intelligence, practical intelligence
intelligence: linguistic intelligence, logical-mathematical intelligence, spatial intelligence, musical intelligence, bodily-kinesthetic intelligence, interpersonal intelligence, intrapersonal intelligence
psychological test: Stanford-Binet test=Stanford-Binet, Wechsler Adult Intelligence Scale=WAIS, Minnesota Multiphasic Personality Inventory=MMPI, Rorschach test=Rorschach Inkblot Test, Thematic Apperception Test=TAT, Myers-Briggs Type Indicator=MBTI
(stage of life): infancy, childhood, adolescence, adulthood, old age
(person by age): infant, toddler, preschooler, adolescent=teenager, adult
development: physical development, cognitive development, social development, emotional development, moral development, language development
(stage of prenatal development): germinal stage, embryonic stage, fetal stage=foetal stage
(Piagetian stage): sensorimotor stage, preoperational stage=pre-operational stage, concrete operational stage, formal operational stage
(Piagetian process): assimilation, accommodation, equilibration
(feature of child cognition): object permanence, conservation, egocentrism, reversibility, centration, theory of mind, animism
(psychosexual stage): oral stage, anal stage, phallic stage, latency stage=latency period, genital stage
(psychosocial crisis): trust versus mistrust, autonomy versus shame and doubt, initiative versus guilt, industry versus inferiority, identity versus role confusion, intimacy versus isolation, generativity versus stagnation, integrity versus despair
(level of moral reasoning): preconventional morality, conventional morality, postconventional morality
(ecological system of development): microsystem, mesosystem, exosystem, macrosystem, chronosystem
(stage of early speech): cooing, babbling, holophrase, telegraphic speech
infant reflex: rooting reflex, sucking reflex, Moro reflex, grasping reflex, Babinski reflex
attachment: secure attachment, avoidant attachment, resistant attachment=ambivalent attachment, disorganized attachment=disorganised attachment
parenting style: authoritative parenting=authoritative style, authoritarian parenting=authoritarian style, permissive parenting=permissive style, uninvolved parenting=neglectful parenting
play: solitary play, parallel play, associative play, cooperative play
(stage of grief): denial, anger, bargaining, depression, acceptance
motivation: intrinsic motivation, extrinsic motivation
(theory of motivation): drive theory=drive reduction theory, arousal theory, incentive theory, instinct theory, self-determination theory
(level of Maslow's hierarchy): physiological needs, safety needs, belonging=love and belonging, esteem=esteem needs, self-actualization=self-actualisation
(basic psychological need): autonomy, competence, relatedness
emotion: happiness=joy, sadness, anger, fear, disgust, surprise, contempt, shame, guilt, pride, envy, love
(theory of emotion): James-Lange theory, Cannon-Bard theory, Schachter-Singer theory=two-factor theory, appraisal theory, facial feedback hypothesis
(component of love): intimacy, passion, commitment
(part of the psyche): id, ego, superego
(level of awareness): conscious mind, preconscious, unconscious=unconscious mind
defense mechanism=defence mechanism: repression, denial, projection, displacement, regression, rationalization=rationalisation, sublimation, reaction formation
(Jungian archetype): persona, shadow, anima, animus
personality trait: openness=openness to experience, conscientiousness, extraversion=extroversion, agreeableness, neuroticism, psychoticism
(dark triad trait): narcissism, Machiavellianism, psychopathy
(self-belief): self-esteem, self-efficacy, locus of control, self-awareness
(aspect of the self): ideal self, real self=actual self
locus of control: internal locus of control, external locus of control
mindset: growth mindset, fixed mindset
attribution: dispositional attribution=internal attribution, situational attribution=external attribution
social influence: conformity, obedience, compliance, persuasion
social influence: normative social influence, informational social influence, minority influence
conformity: compliance, identification, internalization=internalisation
(group phenomenon): groupthink, group polarization=group polarisation, social loafing, social facilitation, deindividuation, bystander effect
(route to persuasion): central route, peripheral route
(compliance technique): foot-in-the-door technique, door-in-the-face technique, lowballing
(intergroup bias): prejudice, stereotype, discrimination
(social behavior): aggression, altruism, cooperation, competition
aggression: hostile aggression, instrumental aggression
(stage of group development): forming, storming, norming, performing, adjourning
(stage of the general adaptation syndrome): alarm reaction, resistance, exhaustion
stress: eustress, distress
coping: problem-focused coping, emotion-focused coping, avoidance coping
mental disorder=mental illness=psychological disorder: anxiety disorder, mood disorder, schizophrenia, personality disorder, eating disorder, dissociative disorder, obsessive-compulsive disorder=OCD, post-traumatic stress disorder=posttraumatic stress disorder=PTSD, substance use disorder=addiction
mental disorder: depression, schizophrenia, bipolar disorder, obsessive-compulsive disorder=OCD, post-traumatic stress disorder=PTSD, phobia, autism, ADHD
anxiety disorder: generalized anxiety disorder=generalised anxiety disorder=GAD, panic disorder, social anxiety disorder=social phobia, specific phobia, agoraphobia
mood disorder: major depressive disorder=major depression=clinical depression, bipolar disorder=manic depression, persistent depressive disorder=dysthymia, cyclothymia
personality disorder: antisocial personality disorder, borderline personality disorder, narcissistic personality disorder, paranoid personality disorder, schizoid personality disorder, histrionic personality disorder, avoidant personality disorder, dependent personality disorder
eating disorder: anorexia nervosa=anorexia, bulimia nervosa=bulimia, binge eating disorder=binge-eating disorder, pica
neurodevelopmental disorder: autism=autism spectrum disorder=ASD, ADHD=attention deficit hyperactivity disorder, dyslexia, dyscalculia, intellectual disability, Tourette syndrome
(psychiatric symptom): hallucination, delusion, obsession, compulsion, mania, catatonia, anhedonia, avolition, flashback
(symptom class in schizophrenia): positive symptom, negative symptom
psychotherapy: psychoanalysis, cognitive behavioral therapy=cognitive-behavioral therapy=cognitive behavioural therapy=CBT, client-centered therapy=person-centred therapy=person-centered therapy, family therapy, group therapy, play therapy, interpersonal therapy
behavior therapy=behaviour therapy: systematic desensitization=systematic desensitisation, flooding, aversion therapy, token economy
biomedical therapy: drug therapy=pharmacotherapy, electroconvulsive therapy=ECT, psychosurgery, deep brain stimulation
(psychoanalytic technique): free association, dream analysis, transference, hypnosis
learning theory: behaviorism=behaviourism, cognitivism, constructivism, connectivism, social learning theory
(level of education): preschool, primary school=elementary school, secondary school=high school, university=higher education
school: state school, private school=independent school, charter school, grammar school, comprehensive school, boarding school
academic degree: associate degree, bachelor's degree, master's degree, doctorate=PhD
assessment: formative assessment, summative assessment, diagnostic assessment
teaching method: lecture, discussion, direct instruction, cooperative learning, problem-based learning, inquiry-based learning, flipped classroom
(level of Bloom's taxonomy): knowledge, comprehension, application, analysis, synthesis, evaluation
twin: identical twin=monozygotic twin, fraternal twin=dizygotic twin
(behavioural genetics design): twin study, adoption study, family study, genome-wide association study
(signal detection outcome): hit, miss, false alarm, correct rejection
(perceptual constancy): size constancy, shape constancy, color constancy=colour constancy, brightness constancy
(failure of awareness): inattentional blindness, change blindness, attentional blink
(theory of pitch perception): place theory, temporal theory=frequency theory, volley principle
(model of memory): multi-store model=Atkinson-Shiffrin model, working memory model, levels of processing
rehearsal: maintenance rehearsal, elaborative rehearsal
(sin of memory): transience, absentmindedness, blocking, misattribution, suggestibility, bias, persistence
(mental representation): concept, prototype, schema, script, mental image, cognitive map
(barrier to problem solving): functional fixedness, mental set, confirmation bias
(infant temperament): easy temperament, difficult temperament, slow-to-warm-up temperament
(identity status): identity achievement, moratorium, foreclosure, identity diffusion
motor skill: gross motor skill, fine motor skill
(condition of client-centred therapy): empathy, unconditional positive regard, congruence=genuineness
(definition of abnormality): statistical infrequency, deviation from social norms, failure to function adequately, deviation from ideal mental health
(diagnostic manual): DSM=Diagnostic and Statistical Manual of Mental Disorders, ICD=International Classification of Diseases
dissociative disorder: dissociative identity disorder, dissociative amnesia, depersonalization disorder=depersonalisation disorder
delusion: persecutory delusion=paranoid delusion, grandiose delusion, somatic delusion
cognitive distortion: catastrophizing=catastrophising, overgeneralization=overgeneralisation, all-or-nothing thinking, personalization=personalisation
(dimension of burnout): exhaustion, depersonalization=depersonalisation, reduced personal accomplishment
(stage of behaviour change): precontemplation, contemplation, preparation, action, maintenance, relapse
(factor in attraction): proximity, similarity, physical attractiveness, reciprocity, self-disclosure
(debate in psychology): reductionism, holism, determinism, free will
learning style: visual learning, auditory learning, kinesthetic learning=kinaesthetic learning
mental process: perception, memory, attention, thinking=thought, learning, emotion, motivation, language, imagination
(attribute of a person): intelligence, creativity, temperament, self-esteem, empathy, persistence, extraversion=extroversion, conscientiousness, aggressiveness, curiosity, resilience, impulsivity, optimism
emotion=emotional state=feeling: fear, happiness=joy, anger, sadness, disgust, shame, guilt, pride, envy, love, frustration, surprise, jealousy, grief, despair, sympathy, hope
(higher thinking skill): problem solving=problem-solving, reasoning, decision making=decision-making, planning, categorization, object recognition
(act of memory): encoding, storage, recall=recollection, recognition, rehearsal, forgetting, consolidation
research method: experiment=experimentation, survey, observation, case study, interview, twin study, simulation, meta-analysis, content analysis, archival research, focus group
(step of research): research question, hypothesis, sampling, data collection, data analysis, peer review, publication, replication
(measure in a study): reaction time, error rate, heart rate, skin conductance, test score, eye movement, self-report, brain activity
mental disorder=psychological disorder=mental illness=psychiatric disorder: depression, schizophrenia, bipolar disorder, phobia, addiction, anorexia nervosa=anorexia, autism, ADHD, post-traumatic stress disorder=PTSD, obsessive-compulsive disorder=OCD, dementia, insomnia
(influence on development): heredity=genes, parenting, maturation, peer group=peers, schooling, nutrition, culture, media
(psychological strain): trauma, loneliness, bullying, neglect, abuse, bereavement, sleep deprivation
(source of behavior): instinct, habit, reflex, drive, incentive, imitation
(consequence of behavior): reward, punishment
(cause in attribution): situational factor, dispositional factor
(state of activation): arousal, relaxation, drowsiness, sleep
(person in one's life): parent, sibling, teacher, friend, coworker=colleague, classmate, neighbor=neighbour, stranger, acquaintance, spouse
(layer of mind in Jung): ego, personal unconscious, collective unconscious
childhood: early childhood, middle childhood
intelligence: general intelligence=g factor, emotional intelligence
behaviorism=behaviourism: radical behaviorism, methodological behaviorism
(psychologist by school): behaviorist=behaviourist, psychoanalyst, cognitive psychologist, humanistic psychologist, Gestalt psychologist
academic discipline=discipline=field of study: psychology, sociology, philosophy, biology, physics, chemistry, medicine, mathematics=math=maths, computer science, linguistics, anthropology, theology, history, economics, political science, geography, astronomy, geology, engineering, neuroscience
science: natural science, social science, formal science
natural science: physical science, life science
scholar=researcher: philosopher, historian, psychologist, sociologist, economist, anthropologist, theologian, physicist, chemist, biologist, mathematician, astronomer, geologist, archaeologist, linguist, geographer
social scientist: sociologist, economist, anthropologist, political scientist
university: Harvard University=Harvard, Yale University=Yale, Princeton University=Princeton, Columbia University, Stanford University=Stanford, University of Chicago, University of California, Indiana University, Massachusetts Institute of Technology=MIT, University of Oxford=Oxford University, University of Cambridge=Cambridge University
educational institution: kindergarten, elementary school=primary school, middle school, high school, university, vocational school
school: public school, private school
(learned society): American Psychological Association=APA, Royal Society, National Academy of Sciences, American Sociological Association
(element of a course): lecture, textbook, exam=examination, homework, essay, seminar, grade
`;
