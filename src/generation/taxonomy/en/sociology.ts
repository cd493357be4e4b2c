import type { SubjectTaxonomy } from '../Taxonomy';

export const SOCIOLOGY: SubjectTaxonomy = `
(sociological perspective): functionalism=structural functionalism, conflict theory, symbolic interactionism=interactionism, feminism=feminist theory, postmodernism, rational choice theory
(sociological theory): functionalism, Marxism, feminism, interactionism, postmodernism, New Right
(research philosophy): positivism, interpretivism=antipositivism, critical realism, pragmatism
(level of analysis): macro level=macrosociology, micro level=microsociology, meso level
(source of action): structure=social structure, agency
(social function): manifest function, latent function, dysfunction
solidarity: mechanical solidarity, organic solidarity
(form of association): Gemeinschaft, Gesellschaft
(social condition): anomie, alienation, false consciousness, class consciousness, collective conscience
(part of society in Marxism): base, superstructure
(element of a mode of production): means of production, relations of production, labor power=labour power
suicide: egoistic suicide, altruistic suicide, anomic suicide, fatalistic suicide
social institution: family, education, religion, government, economy, mass media=media, health care
society: hunter-gatherer society, pastoral society, horticultural society, agricultural society=agrarian society, industrial society, postindustrial society=post-industrial society
(element of culture): value, norm, belief, symbol, language, ritual, artifact=artefact
norm=social norm: folkway, mores, taboo, law
culture: material culture, nonmaterial culture=non-material culture
culture: high culture, popular culture=pop culture, folk culture, subculture, counterculture
(stance toward other cultures): ethnocentrism, cultural relativism, xenocentrism
(source of cultural change): invention, discovery, diffusion
(cultural orientation): individualism, collectivism
(cultural dimension): power distance, uncertainty avoidance, individualism, masculinity, long-term orientation
sanction: formal sanction, informal sanction
sanction: positive sanction, negative sanction
social control: formal social control, informal social control
socialization=socialisation: primary socialization=primary socialisation, secondary socialization=secondary socialisation, anticipatory socialization, resocialization=resocialisation
agent of socialization: family, peer group, school, mass media=media, religion, workplace
(stage of self-development): preparatory stage, play stage, game stage
(concept of the social self): looking-glass self, generalized other=generalised other, significant other, impression management
(dramaturgical region): front stage, back stage=backstage
status: ascribed status, achieved status, master status
(role difficulty): role conflict, role strain, role exit, role ambiguity
group=social group: primary group, secondary group, reference group
group: in-group=ingroup, out-group=outgroup
(group by size): dyad, triad
(collection of people): group, aggregate, category, crowd, network
formal organization: normative organization=voluntary organization, coercive organization, utilitarian organization
(feature of bureaucracy): hierarchy, division of labor=division of labour, impersonality, explicit rules, meritocracy
(principle of McDonaldization): efficiency, predictability, calculability, control
total institution: prison, asylum=mental hospital, boarding school, monastery, boot camp
(theory of deviance): strain theory, labeling theory=labelling theory, control theory, differential association theory=differential association, social disorganization theory=social disorganisation theory, subcultural theory, broken windows theory
deviance: primary deviance, secondary deviance
(adaptation to strain): conformity, innovation, ritualism, retreatism, rebellion
(element of the social bond): attachment, commitment, involvement, belief
crime: street crime, corporate crime, hate crime, state crime, green crime
(stratification system): caste system, class system, estate system, slavery
social class: upper class, middle class, working class, underclass
social class: bourgeoisie=capitalist class, proletariat=working class, petty bourgeoisie=petite bourgeoisie, aristocracy=nobility, peasantry, lumpenproletariat
middle class: upper middle class=upper-middle class, lower middle class=lower-middle class
varna: Brahmin, Kshatriya, Vaishya, Shudra
(dimension of stratification): wealth, income, power, prestige, education, occupation
capital: economic capital, cultural capital, social capital, symbolic capital
social mobility: upward mobility, downward mobility, horizontal mobility
social mobility: intergenerational mobility, intragenerational mobility, structural mobility
poverty: absolute poverty, relative poverty, subjective poverty
inequality: income inequality, wealth inequality, gender inequality, racial inequality, health inequality
worker: blue-collar worker, white-collar worker, pink-collar worker
(theory of global inequality): modernization theory=modernisation theory, dependency theory, world-systems theory=world systems theory
(Cold War grouping of countries): First World, Second World, Third World
(global division): Global North, Global South
(social category): class=social class, gender, race, ethnicity, age, religion, sexuality, disability, nationality
prejudice: racism, sexism, ageism, homophobia, xenophobia, antisemitism=anti-Semitism, Islamophobia, ableism, classism
discrimination: individual discrimination, institutional discrimination
(pattern of intergroup relations): assimilation, pluralism, segregation, amalgamation, expulsion, genocide
(acculturation strategy): assimilation, integration, separation, marginalization=marginalisation
segregation: de jure segregation, de facto segregation
(group by power): dominant group=majority group, minority group=subordinate group
(US population group): African Americans=Black Americans, Hispanic Americans=Hispanics=Latinos, Asian Americans, Native Americans=American Indians, White Americans=European Americans, Arab Americans, Pacific Islanders
indigenous people: Inuit, Māori=Maori, Aboriginal Australians, Sámi=Sami, San, Maasai, Yanomami, Ainu, Nuer, Trobriand Islanders
ethnic group: Arabs, Kurds, Turks, Persians, Armenians, Jews, Berbers, Pashtuns, Roma
ethnic group: Hutu, Tutsi, Zulu, Xhosa, Yoruba, Igbo, Hausa, Kikuyu, Afrikaners=Boers
ethnic group: Serbs, Croats, Bosniaks, Albanians, Slovenes, Czechs, Slovaks, Poles, Hungarians, Ukrainians, Russians, Germans
(aspect of sex and gender): biological sex, gender identity, gender expression, gender role, sexual orientation
sexual orientation: heterosexuality, homosexuality, bisexuality, asexuality
(gender ideal): masculinity, femininity, androgyny
(gendered rule): patriarchy, matriarchy
(wave of feminism): first-wave feminism, second-wave feminism, third-wave feminism, fourth-wave feminism
(gender barrier at work): glass ceiling, gender pay gap=gender wage gap, second shift, occupational segregation, sexual harassment
family: nuclear family, extended family, single-parent family=lone-parent family, blended family=stepfamily=reconstituted family
family: family of orientation, family of procreation
marriage: monogamy, polygamy
polygamy: polygyny, polyandry
(marriage rule): endogamy, exogamy, hypergamy, levirate, sororate
(marriage payment): dowry, bridewealth=bride price, bride service
(change in partnership): marriage, cohabitation, divorce, separation, remarriage, widowhood
descent: patrilineal descent, matrilineal descent, bilateral descent, ambilineal descent
(residence after marriage): patrilocal residence, matrilocal residence, neolocal residence, avunculocal residence
kin group: lineage, clan, moiety, phratry
relative: parent, sibling, grandparent, cousin, spouse, aunt, uncle
(family role): instrumental role, expressive role
abuse: physical abuse, emotional abuse=psychological abuse, sexual abuse, neglect, financial abuse
generation: Silent Generation, baby boomers, Generation X=Gen X, millennials=Generation Y, Generation Z=Gen Z
(theory of aging): disengagement theory, activity theory, continuity theory, age stratification theory
religious organization=religious organisation: church, denomination, sect, cult, ecclesia
(religious domain): sacred, profane
(process in schooling): hidden curriculum, tracking=streaming, labeling=labelling, credentialism, grade inflation, self-fulfilling prophecy
(speech code): restricted code, elaborated code
(large-scale social change): industrialization=industrialisation, urbanization=urbanisation, globalization=globalisation, secularization=secularisation, democratization=democratisation, bureaucratization=bureaucratisation, colonization=colonisation
globalization=globalisation: economic globalization=economic globalisation, cultural globalization=cultural globalisation, political globalization=political globalisation
(change in work): automation, outsourcing, offshoring, deskilling, downsizing
collective behavior=collective behaviour: riot, panic, fad, rumor=rumour, mass hysteria, moral panic
crowd: casual crowd, conventional crowd, expressive crowd, acting crowd
social movement: reform movement, revolutionary movement, redemptive movement, alternative movement, resistance movement
social movement: civil rights movement, women's movement=feminist movement, environmental movement, labor movement=labour movement, gay rights movement=LGBT movement, peace movement=anti-war movement, Black Lives Matter, Occupy Wall Street
(theory of collective action): resource mobilization theory, relative deprivation theory, emergent norm theory, value-added theory, political process theory
(population theory): Malthusian theory, demographic transition theory, cornucopian theory, zero population growth
(social problem): poverty, crime, unemployment, homelessness, drug abuse, domestic violence, discrimination
(field of anthropology): cultural anthropology=social anthropology, biological anthropology=physical anthropology, archaeology=archeology, linguistic anthropology
(analytic viewpoint): emic perspective, etic perspective
(anthropological theory): cultural evolutionism, historical particularism, diffusionism, functionalism, structuralism, cultural materialism, interpretive anthropology
(subsistence strategy): foraging=hunting and gathering, pastoralism, horticulture, intensive agriculture, industrialism
(political organization in anthropology): band, tribe, chiefdom, state
(mode of exchange): reciprocity, redistribution, market exchange
reciprocity: generalized reciprocity=generalised reciprocity, balanced reciprocity, negative reciprocity
(phase of a rite of passage): separation, liminality=transition, incorporation
(ritual specialist): shaman, priest, sorcerer, diviner, prophet
(archaeological find): artifact=artefact, ecofact, feature, fossil
(stone tool industry): Oldowan, Acheulean=Acheulian, Mousterian, Aurignacian, Solutrean, Magdalenian, Clovis
mass medium=mass media: newspaper, magazine, radio, television=TV, film=cinema, internet=Internet, book
(class of media): print media, broadcast media, social media
social media: Facebook, Twitter, Instagram, YouTube, TikTok, Snapchat, LinkedIn, Reddit, WhatsApp
newspaper: tabloid, broadsheet
newspaper: New York Times=The New York Times, Washington Post=The Washington Post, Wall Street Journal=The Wall Street Journal, The Guardian, Daily Mail, Daily Telegraph, Financial Times
broadcaster: BBC, CNN, Fox News, NBC, CBS, ABC, PBS, NPR, ITV, Al Jazeera
journalism: investigative journalism, citizen journalism, yellow journalism, advocacy journalism, photojournalism
(media effect): agenda setting=agenda-setting, framing, priming, gatekeeping, cultivation
(media theory): hypodermic needle model=hypodermic syringe model, two-step flow, uses and gratifications, cultivation theory, spiral of silence, reception theory
(false information): misinformation, disinformation
(element of communication): sender, receiver, message, channel, feedback, noise, context
communication: verbal communication, nonverbal communication=non-verbal communication, written communication, visual communication
communication: intrapersonal communication, interpersonal communication, group communication, public communication, mass communication
nonverbal communication: gesture, facial expression, eye contact, posture, touch, tone of voice
(study of nonverbal cues): kinesics, proxemics, haptics, chronemics, paralanguage=vocalics
(conflict style): avoiding, accommodating, competing, compromising, collaborating
sport: football, basketball, baseball, cricket, tennis, rugby, golf, hockey, swimming, boxing, athletics
(sociological classic): The Division of Labor in Society, The Protestant Ethic and the Spirit of Capitalism, Das Kapital, The Sociological Imagination, The Power Elite, The Souls of Black Folk, Discipline and Punish, The Second Sex, The Feminine Mystique
(type of social action): traditional action, affective action, value-rational action, instrumental action
(Comtean stage): theological stage, metaphysical stage, positive stage
(era of society): premodernity, modernity, postmodernity
(form of social interaction): cooperation, competition, conflict, exchange, coercion
social tie: strong tie, weak tie
social capital: bonding social capital, bridging social capital, linking social capital
leader: instrumental leader, expressive leader
(Bourdieusian concept): habitus, field, doxa, symbolic violence
(sociological method): ethnography, survey, secondary data analysis, experiment, content analysis, life history
(source of crime data): official statistics, victim survey=victimization survey, self-report study
deprivation: material deprivation, cultural deprivation
(production regime): Fordism, post-Fordism, Taylorism=scientific management
(form of employment): full-time work, part-time work, temporary work, self-employment, gig work
(economic sphere): formal economy, informal economy
(modern unfree labour): human trafficking, debt bondage, forced labor=forced labour, child labor=child labour, chattel slavery
(model of disability): medical model, social model, biopsychosocial model
(social determinant of health): income, education, housing, employment, social support, environment
(cultural outcome of globalisation): homogenization=homogenisation, hybridization=hybridisation, glocalization=glocalisation, polarization=polarisation
(stage of a social movement): emergence, coalescence, institutionalization=institutionalisation, decline
(movement frame): diagnostic framing, prognostic framing, motivational framing
(kinship terminology): Eskimo system, Hawaiian system, Iroquois system, Sudanese system, Crow system, Omaha system
(life-cycle ceremony): wedding, funeral, initiation, baptism, graduation, bar mitzvah
magic: imitative magic, contagious magic
(audience reading): preferred reading=dominant reading, negotiated reading, oppositional reading
(television genre): news, documentary, sitcom, soap opera, reality television=reality TV, talk show, game show
(newspaper item): editorial, feature article, column, review, obituary, advertisement
(speech purpose): informative speech, persuasive speech, ceremonial speech
(speech delivery): impromptu speaking, extemporaneous speaking, manuscript speaking, memorized speaking
(interpersonal distance): intimate distance, personal distance, social distance, public distance
culture: high-context culture, low-context culture
occupation: teacher, doctor, lawyer, engineer, nurse, farmer, accountant, police officer, journalist, cashier, electrician, cleaner
(leisure activity): sport, reading, gardening, shopping, travel, gaming, watching television
(basic need): food, water, shelter, clothing, health care, education, sanitation
(family setting): household, foster care, orphanage, nursing home, commune, kibbutz
(Asian ethnic group): Han Chinese, Tibetans, Uyghurs, Mongols, Manchus, Hmong, Tamils, Sinhalese, Rohingya, Bengalis
(Arctic or Andean people): Inuit, Yupik, Aleut, Chukchi, Quechua, Aymara, Mapuche, Guaraní
(youth subculture): punk, goth, hippie, skinhead, mod, rocker, emo
(traditional dwelling): igloo, tipi=tepee, yurt, longhouse, wigwam, pueblo, hogan
(body modification): tattooing, piercing, scarification, circumcision, foot binding
(funerary practice): burial, cremation, mummification, sky burial, embalming
(archaeological method): excavation, survey, aerial photography, ground-penetrating radar, flotation, seriation
(online format): blog, podcast, forum, wiki, livestream, newsletter
(media conglomerate): Disney, Comcast, Warner Bros., News Corp, Sony, Paramount, Netflix
(news value): timeliness, proximity, prominence, conflict, novelty, impact
(equality policy): affirmative action, desegregation, quota, parental leave, equal pay, reparations
(sphere of society): politics, economy, religion, science, art, law, family, education, media, sport, military, health care
(social characteristic): age, gender, income, occupation, education, ethnicity, religion, nationality, race, marital status, wealth, sexual orientation, disability, language
social problem: poverty, unemployment, crime, discrimination, homelessness, exploitation, corruption, illiteracy, drug abuse=substance abuse, suicide, hunger, pollution
discrimination: racial discrimination, sex discrimination=gender discrimination, age discrimination, religious discrimination
racism: white supremacy=White supremacy, institutional racism
segregation: racial segregation, gender segregation
privilege: white privilege, male privilege, class privilege
(social process): socialization=socialisation, assimilation, exclusion=social exclusion, migration, urbanization, secularization, globalization, rationalization, social mobility, social control, stratification=social stratification, industrialization
(social relation): cooperation, conflict, competition, exchange, coercion, friendship, kinship
(cultural element): language, norm, value, symbol, ritual, myth, clothing, technology, cuisine, music
(social unit): family=family unit, tribe, nation, social class, caste, neighborhood=neighbourhood, club, corporation, political party, congregation
relative=family member: mother, father, son, daughter, brother, sister, uncle, aunt, grandmother, grandfather, nephew, niece, cousin, husband, wife
(life event): birth, graduation, marriage=wedding, divorce, retirement, death
(social resource): power, wealth, prestige, knowledge, social connections
elite: power elite, intelligentsia, aristocracy
(class position): upper class, middle class, working class, underclass
lower class: underclass, working poor
(measure of standing): socioeconomic status=SES, caste, age grade
(sociologist by perspective): functionalist=structural functionalist, conflict theorist, symbolic interactionist=interactionist, feminist, postmodernist
conflict theorist: Marxist
(US racial or ethnic group): African American=Black American=Black people, White American=White people, Hispanic=Latino, Asian American, Native American=American Indian, Pacific Islander
minority=minority group: ethnic minority, religious minority, linguistic minority, sexual minority
(way of life): hunter-gatherer=forager, pastoralist=herder, horticulturalist, farmer
(source of social data): census, survey, fieldwork=field research, official statistics, diary, experiment
(institutional setting): workplace, school, household, church, prison, hospital, nursing home
occupation=profession: teacher, doctor, engineer, journalist, farmer, lawyer, police officer, nurse, politician, athlete, programmer, architect, accountant, astronaut
(means of communication): phone call, letter, email=e-mail, text message, face-to-face conversation, pamphlet, poster
game: chess, checkers=draughts, poker, video game, puzzle
(concept of sociology): sociological imagination, social construction, anomie, alienation, class struggle=class conflict, stigma, social fact, false consciousness
`;
