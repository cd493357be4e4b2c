import type { SubjectTaxonomy } from '../Taxonomy';

export const LAW: SubjectTaxonomy = `
legal system: common law, civil law, religious law, customary law
religious law: canon law, sharia=Sharia=Islamic law, halakha=Jewish law
(division of law): public law, private law
(division of law by function): substantive law, procedural law
(division of law by proceeding): criminal law, civil law
(branch of law): criminal law, contract law, tort law, property law, constitutional law, administrative law, family law, employment law=labor law=labour law, company law=corporate law, international law, tax law, environmental law, competition law=antitrust law
(law by level): federal law, state law, international law, local ordinance
international law: international humanitarian law=law of war, international human rights law, international criminal law, law of the sea
(source of law): constitution, statute=statutory law=legislation, case law=precedent=judicial precedent, regulation, treaty, custom
legislation: primary legislation, delegated legislation=secondary legislation
delegated legislation: statutory instrument, by-law=bylaw=byelaw, Order in Council
(EU legal act): regulation, directive, decision, recommendation
bill: public bill, private bill, private member's bill, hybrid bill
legal code: Code of Hammurabi=Hammurabi's Code, Twelve Tables, Code of Justinian=Justinian Code, Napoleonic Code=Code Napoléon, Uniform Commercial Code=UCC, Model Penal Code
(school of jurisprudence): natural law, legal positivism, legal realism, critical legal studies, legal formalism
(rule of statutory interpretation): literal rule, golden rule, mischief rule, purposive approach
(approach to constitutional interpretation): originalism, textualism, living constitutionalism, pragmatism
(judicial posture): judicial activism, judicial restraint
(part of a judgment): ratio decidendi, obiter dictum=obiter dicta
precedent: binding precedent, persuasive precedent
(treatment of precedent): overruling, reversing, distinguishing
judicial opinion: majority opinion, concurring opinion=concurrence, dissenting opinion=dissent, plurality opinion
(legal doctrine): stare decisis, res judicata, habeas corpus, ultra vires, res ipsa loquitur, respondeat superior, caveat emptor, estoppel
court: trial court, appellate court=court of appeals=appeals court, supreme court
court: federal court, state court
US court: Supreme Court=U.S. Supreme Court, district court, court of appeals=circuit court, bankruptcy court, small claims court
English court: Supreme Court, Court of Appeal, High Court, Crown Court, County Court=county court, magistrates' court=Magistrates' Court
international court: International Court of Justice=ICJ, International Criminal Court=ICC, European Court of Human Rights=ECtHR, European Court of Justice=ECJ, Permanent Court of Arbitration
jurisdiction: original jurisdiction, appellate jurisdiction
jurisdiction: personal jurisdiction, subject matter jurisdiction=subject-matter jurisdiction, territorial jurisdiction
(trial model): adversarial system, inquisitorial system
(courtroom participant): judge, jury, prosecutor, defendant, plaintiff=claimant, witness, defense attorney=defence counsel, bailiff
(party to an appeal): appellant, appellee=respondent
legal professional: barrister, solicitor, judge, paralegal, notary, legal executive
jury: grand jury, trial jury=petit jury
(challenge to a juror): peremptory challenge, challenge for cause
dispute resolution: litigation, arbitration, mediation, negotiation, conciliation
(stage of criminal procedure): investigation, arrest, indictment, arraignment, plea bargaining, trial, sentencing, appeal
(stage of a trial): jury selection=voir dire, opening statement, direct examination=examination-in-chief, cross-examination, closing argument, jury instruction, verdict
pleading: complaint, answer, counterclaim, reply
(discovery device): deposition, interrogatory, request for production, request for admission
(court document): subpoena, summons, warrant, affidavit, indictment, brief
writ: habeas corpus, certiorari, mandamus, quo warranto
(trial outcome): conviction, acquittal, mistrial, dismissal, settlement
(standard of proof): beyond a reasonable doubt=beyond reasonable doubt, preponderance of the evidence=balance of probabilities, clear and convincing evidence, probable cause, reasonable suspicion
(standard of constitutional review): strict scrutiny, intermediate scrutiny, rational basis test=rational basis review
evidence: direct evidence, circumstantial evidence, hearsay, character evidence
evidence: testimony, physical evidence=real evidence, documentary evidence, demonstrative evidence
(procedural safeguard): presumption of innocence, right to silence=right to remain silent, double jeopardy, right to counsel, exclusionary rule, speedy trial
due process: procedural due process, substantive due process
crime=offense=offence: felony, misdemeanor=misdemeanour, infraction
crime: summary offence, indictable offence, either-way offence
crime: homicide, assault, rape, robbery, burglary, theft=larceny, arson, fraud, kidnapping, vandalism=criminal damage, blackmail, perjury, treason, bribery
homicide: murder, manslaughter, infanticide
murder: first-degree murder, second-degree murder, felony murder
manslaughter: voluntary manslaughter, involuntary manslaughter
crime: violent crime, property crime, white-collar crime, organized crime=organised crime, cybercrime, victimless crime
white-collar crime: embezzlement, money laundering, insider trading, tax evasion, forgery, bribery
inchoate offense=inchoate offence: attempt, conspiracy, solicitation=incitement
international crime: genocide, war crime, crime against humanity, crime of aggression, piracy
(offence against the state): treason, sedition, espionage, terrorism, sabotage
(element of a crime): actus reus=guilty act, mens rea=guilty mind, causation, concurrence
mens rea: intention=intent, knowledge, recklessness, negligence
(party to a crime): principal, accomplice, accessory
criminal defense=criminal defence: self-defense=self-defence, insanity, duress, necessity, intoxication, entrapment, automatism, diminished responsibility, alibi, provocation
punishment=penalty: imprisonment=incarceration, fine, probation, community service, capital punishment=death penalty, corporal punishment, suspended sentence, house arrest
(aim of punishment): retribution, deterrence, rehabilitation, incapacitation, reparation
(sentencing factor): aggravating factor, mitigating factor
clemency: pardon, commutation, reprieve, amnesty
(conditional release): bail, parole, probation
(part of the justice system): police=law enforcement, courts, corrections
(civil wrong): tort, breach of contract, breach of trust, unjust enrichment
tort: negligence, defamation, nuisance, trespass, battery, assault, false imprisonment, conversion, invasion of privacy, malicious prosecution
defamation: libel, slander
nuisance: private nuisance, public nuisance
(element of negligence): duty of care, breach of duty, causation, damage
causation: factual causation=cause in fact=actual cause, proximate cause=legal causation
(defence to negligence): contributory negligence, comparative negligence, assumption of risk=volenti non fit injuria, illegality
liability: strict liability, vicarious liability, joint and several liability
liability: civil liability, criminal liability
(product defect): design defect, manufacturing defect, failure to warn
(entrant on land): invitee, licensee, trespasser
remedy=legal remedy: damages, injunction, specific performance, rescission, restitution, rectification=reformation, declaratory judgment
damages: compensatory damages, punitive damages=exemplary damages, nominal damages, liquidated damages
(element of a contract): offer, acceptance, consideration, capacity, legality, intention to create legal relations
(end of an offer): revocation, rejection, counteroffer=counter-offer, lapse of time
contract: bilateral contract, unilateral contract
contract: express contract, implied contract, quasi-contract
contract: valid contract, void contract, voidable contract, unenforceable contract
contract: executed contract, executory contract
(contract term): condition, warranty, innominate term, exclusion clause=exemption clause
(contract term by source): express term, implied term
(vitiating factor): misrepresentation, mistake, duress, undue influence, illegality, unconscionability
misrepresentation: fraudulent misrepresentation, negligent misrepresentation, innocent misrepresentation
mistake: unilateral mistake, mutual mistake
(discharge of a contract): performance, breach, frustration, agreement, impossibility
(transfer of contract rights): assignment, delegation, novation
(contract doctrine): statute of frauds, parol evidence rule, mailbox rule=postal rule, mirror image rule, promissory estoppel, privity of contract
warranty: express warranty, implied warranty
(party to an offer): offeror, offeree
(party to a legal relationship): landlord=lessor, tenant=lessee, creditor, debtor, guarantor=surety, buyer, seller
(party to an agency): principal, agent, third party
(authority of an agent): express authority, implied authority, apparent authority
fiduciary duty: duty of loyalty, duty of care, duty of obedience, duty of disclosure
worker: employee, independent contractor
(end of employment): dismissal, redundancy=layoff, resignation, retirement
property: real property=real estate, personal property=chattel, intellectual property
(interest in land): fee simple=freehold, leasehold, life estate, easement, mortgage, restrictive covenant, lien
co-ownership: joint tenancy, tenancy in common, tenancy by the entirety, community property
(way of acquiring property): purchase, gift, inheritance, adverse possession, eminent domain=compulsory purchase
intellectual property: patent, copyright, trademark=trade mark, trade secret, industrial design, geographical indication
(requirement for a patent): novelty, non-obviousness=inventive step, utility
(role in a trust or will): settlor, trustee, beneficiary, executor, testator
trust: express trust, resulting trust, constructive trust
legal instrument: will, deed, contract, power of attorney, lease, license=licence
negotiable instrument: check=cheque, promissory note, certificate of deposit, bill of exchange=draft
(family law proceeding): marriage, divorce, annulment, adoption, legal separation, civil partnership=civil union
(divorce matter): child custody, child support, alimony=spousal support, division of property
(insolvency procedure): liquidation=winding up, reorganization=reorganisation, administration, receivership
(bankruptcy chapter): Chapter 7, Chapter 11, Chapter 13
legal person: natural person, corporation
(anticompetitive practice): price fixing, bid rigging, predatory pricing, tying, market allocation, exclusive dealing
(ground of judicial review): illegality, irrationality, procedural impropriety, proportionality
(protected characteristic): race, sex, religion, age, disability, sexual orientation, national origin
(unlawful workplace conduct): disparate treatment=direct discrimination, disparate impact=indirect discrimination, harassment, retaliation=victimisation
(unprotected speech): obscenity, defamation, incitement, fighting words, true threat
constitutional amendment: First Amendment, Second Amendment, Third Amendment, Fourth Amendment, Fifth Amendment, Sixth Amendment, Seventh Amendment, Eighth Amendment, Ninth Amendment, Tenth Amendment
constitutional amendment: Twelfth Amendment, Thirteenth Amendment=13th Amendment, Fourteenth Amendment=14th Amendment, Fifteenth Amendment=15th Amendment, Sixteenth Amendment, Seventeenth Amendment, Eighteenth Amendment=18th Amendment, Nineteenth Amendment=19th Amendment, Twenty-First Amendment, Twenty-Second Amendment, Twenty-Sixth Amendment
constitutional clause: commerce clause=Commerce Clause, supremacy clause=Supremacy Clause, necessary and proper clause=Necessary and Proper Clause=elastic clause, due process clause=Due Process Clause, equal protection clause=Equal Protection Clause, establishment clause=Establishment Clause, free exercise clause=Free Exercise Clause, full faith and credit clause=Full Faith and Credit Clause, takings clause=Takings Clause
Supreme Court case: Marbury v. Madison, McCulloch v. Maryland, Gibbons v. Ogden, Dred Scott v. Sandford, Plessy v. Ferguson, Brown v. Board of Education, Roe v. Wade, Miranda v. Arizona, Gideon v. Wainwright, Mapp v. Ohio, Griswold v. Connecticut, Obergefell v. Hodges, Korematsu v. United States, Schenck v. United States, Tinker v. Des Moines, Baker v. Carr, Bush v. Gore, Loving v. Virginia
(English leading case): Donoghue v Stevenson, Carlill v Carbolic Smoke Ball Co, Rylands v Fletcher, Hadley v Baxendale, Caparo v Dickman, Pepper v Hart, Entick v Carrington
US statute: Civil Rights Act, Voting Rights Act, Americans with Disabilities Act=ADA, Equal Pay Act, Fair Housing Act, Social Security Act, Affordable Care Act=Obamacare, Patriot Act=USA PATRIOT Act, Fair Labor Standards Act=FLSA, National Labor Relations Act=Wagner Act, Taft-Hartley Act, Freedom of Information Act=FOIA
US statute: Sherman Act=Sherman Antitrust Act, Clayton Act=Clayton Antitrust Act, Federal Trade Commission Act, Robinson-Patman Act, Sarbanes-Oxley Act=SOX, Dodd-Frank Act, Glass-Steagall Act, Securities Exchange Act, Foreign Corrupt Practices Act=FCPA
UK statute: Human Rights Act, Equality Act, Parliament Act, Constitutional Reform Act, Scotland Act, Theft Act, Consumer Rights Act, Data Protection Act, Computer Misuse Act, European Communities Act
(human rights instrument): Universal Declaration of Human Rights=UDHR, European Convention on Human Rights=ECHR, International Covenant on Civil and Political Rights=ICCPR, Geneva Conventions, Convention on the Rights of the Child, Genocide Convention, Refugee Convention, Rome Statute, UN Charter=United Nations Charter
(step in treaty making): negotiation, signature, ratification, accession, entry into force
(maritime zone): territorial sea=territorial waters, contiguous zone, exclusive economic zone=EEZ, high seas, internal waters
(measure concerning a foreign national): extradition, deportation, asylum, naturalization=naturalisation
(exception to the warrant requirement): consent, plain view, exigent circumstances, search incident to arrest, automobile exception, hot pursuit
(police power): arrest, search, seizure, detention, interrogation, surveillance
plea: guilty plea, not guilty plea, nolo contendere=no contest
(pretrial or trial motion): motion to dismiss, summary judgment, directed verdict, motion to suppress, default judgment
(justiciability doctrine): standing, mootness, ripeness, political question doctrine
privilege: attorney-client privilege, spousal privilege, doctor-patient privilege, privilege against self-incrimination
witness: expert witness, eyewitness, character witness
(forensic evidence): fingerprint, DNA, bloodstain, fiber=fibre, footprint, ballistics
(offence against the person): assault, battery, actual bodily harm=ABH, grievous bodily harm=GBH, wounding
(insanity test): M'Naghten rule, irresistible impulse test, Durham rule, substantial capacity test
(defence to defamation): truth, absolute privilege, qualified privilege, honest opinion=fair comment
(economic tort): passing off, deceit, tortious interference, injurious falsehood
(measure of contract loss): expectation damages, reliance damages, consequential damages, incidental damages
(limit on damages): remoteness, mitigation, causation
condition: condition precedent, condition subsequent, concurrent condition
(third-party beneficiary): intended beneficiary, incidental beneficiary
(party to a transfer): assignor, assignee, obligor, obligee
(party to commercial paper): drawer, drawee, payee, maker, indorser=endorser
creditor: secured creditor, unsecured creditor, preferential creditor
tenancy: periodic tenancy, tenancy at will, tenancy at sufferance, tenancy for years
deed: warranty deed, quitclaim deed
(found property): lost property, mislaid property, abandoned property, treasure trove
partnership: general partnership, limited partnership, limited liability partnership=LLP
(corporate constituent): shareholder, director, officer, promoter, auditor
(corporate document): articles of incorporation, bylaws, prospectus, proxy statement
dismissal: unfair dismissal, wrongful dismissal, constructive dismissal
(agency activity): rulemaking, adjudication, investigation, enforcement, licensing
(principle of international law): sovereignty, self-determination, non-intervention, pacta sunt servanda, territorial integrity
immunity: sovereign immunity, diplomatic immunity, qualified immunity, parliamentary immunity
(custodial institution): prison, jail, juvenile detention center=young offender institution, halfway house, immigration detention center
(senior judge): chief justice, associate justice, Lord Chief Justice, Master of the Rolls, circuit judge, district judge
(policing body): FBI, Drug Enforcement Administration=DEA, Metropolitan Police, Interpol, Europol, Secret Service
(civil case track): small claims track, fast track, multi-track
(legal funding): legal aid, contingency fee=conditional fee, pro bono work, legal expenses insurance
(copyright exclusive right): reproduction, distribution, public performance, adaptation, public display
(trademark strength): generic mark, descriptive mark, suggestive mark, arbitrary mark, fanciful mark
(right of the individual): freedom of speech=free speech, freedom of religion=religious freedom, freedom of the press, freedom of assembly, right to vote=suffrage, property right=right to property, right to privacy, due process, equal protection, right to counsel, right to bear arms, right to life, right to education, freedom of movement
(legal position): right, duty=obligation, power, immunity, liability, privilege
(relation to a thing): ownership, possession, lease, easement, lien, license=licence
(legal consequence): damages, fine, imprisonment=incarceration, injunction, probation, restitution, forfeiture, deportation, community service, specific performance
(legal act): offer, acceptance, revocation, rescission, waiver, assignment, notice, consent, ratification, termination
(person in legal life): judge, prosecutor, defense attorney=defence counsel, witness, defendant, plaintiff=claimant, juror, police officer, legislator, guardian, notary, victim
lawyer=attorney: prosecutor, defense attorney, solicitor, barrister
legal proceeding=legal action: civil case=civil suit=lawsuit=civil action, criminal case=criminal prosecution=prosecution
(written law): constitution, statute, regulation, ordinance=bylaw, treaty, executive order, court decision=judicial decision=court ruling
court: lower court, higher court
(deciding body): court, tribunal, jury, arbitrator, ombudsman
(legal institution as a whole): court system=judicial system, prison system, police, legal profession
legal system=law system: civil law system, common law system, customary law, religious law
(step in a case): arrest, indictment, arraignment, discovery, trial, verdict, sentencing, appeal, settlement, cross-examination, plea bargain
(issue in a claim): jurisdiction, standing, burden of proof, cause of action, statute of limitations, causation, remedy
crime=criminal offense=criminal offence: murder, theft, fraud, assault, robbery, burglary, extortion, bribery, tax evasion, arson, kidnapping, perjury, treason, speeding
assault: sexual assault, aggravated assault
(legal wrong): breach of contract, infringement, negligence, trespass, defamation, nuisance
(protected interest): life, health, liberty, property, reputation, privacy, dignity
(legal document): will, contract, deed, warrant, subpoena, affidavit, complaint, certificate, patent
(violation of human rights): torture, slavery, genocide, arbitrary detention, human trafficking, child labor=child labour, ethnic cleansing
(area of law): criminal law, contract law, tort law, property law, family law, constitutional law, administrative law, tax law, employment law=labor law, environmental law, corporate law=company law, antitrust law=competition law
(legal institution): marriage, adoption, inheritance, citizenship, guardianship, bankruptcy, trust
marriage: same-sex marriage=gay marriage, common-law marriage
(civil rights body): National Association for the Advancement of Colored People=NAACP, American Civil Liberties Union=ACLU, Amnesty International, Human Rights Watch
`;
