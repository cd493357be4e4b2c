import type { SubjectTaxonomy } from '../Taxonomy';

export const POLITICS: SubjectTaxonomy = `
form of government: democracy, monarchy, oligarchy, dictatorship, theocracy, anarchy
(classical constitution): monarchy, aristocracy, democracy, oligarchy, tyranny
democracy: direct democracy, representative democracy, deliberative democracy
monarchy: absolute monarchy, constitutional monarchy, elective monarchy
(regime type): democracy, authoritarianism, hybrid regime
dictatorship: military dictatorship=military junta, one-party state=single-party state, personalist dictatorship
oligarchy: plutocracy, technocracy, gerontocracy, kleptocracy
system of government: presidential system=presidentialism, parliamentary system=parliamentarism, semi-presidential system
(territorial organization of a state): unitary state=unitary system, federation=federal system=federal state, confederation=confederal system
polity: city-state, nation-state=nation state, empire, tribe, principality
(dependent territory): colony, protectorate, dominion, mandate
(element of statehood): territory, population, government, sovereignty
(branch of government): legislature=legislative branch, executive=executive branch, judiciary=judicial branch
(level of government): federal government=national government=central government, state government, local government
(constitutional principle): separation of powers, checks and balances, federalism, popular sovereignty, rule of law, limited government, judicial review, parliamentary sovereignty
constitution: codified constitution=written constitution, uncodified constitution=unwritten constitution
(source of the UK constitution): statute law, common law, convention, treaty, royal prerogative
(constitutional power): enumerated power=expressed power, implied power, reserved power, concurrent power, inherent power
federalism: dual federalism, cooperative federalism, new federalism, coercive federalism
(federal funding): block grant, categorical grant, revenue sharing, unfunded mandate
(shift of authority): centralization=centralisation, devolution, secession, annexation, unification, partition
authority: traditional authority, charismatic authority, rational-legal authority=legal-rational authority
power: hard power, soft power
(political value): liberty=freedom, equality, justice, order, security, solidarity, tolerance
liberty=freedom: negative liberty=negative freedom, positive liberty=positive freedom
equality: equality of opportunity, equality of outcome, legal equality, political equality
ideology=political ideology: liberalism, conservatism, socialism, fascism, anarchism, nationalism, libertarianism, feminism, environmentalism, populism
ideology: communism, fascism, liberalism, conservatism, anarchism, social democracy
liberalism: classical liberalism, social liberalism=modern liberalism, neoliberalism
conservatism: traditional conservatism, one-nation conservatism, neoconservatism, fiscal conservatism, social conservatism
socialism: communism, democratic socialism, utopian socialism, syndicalism, market socialism
communism: Leninism, Stalinism, Trotskyism, Maoism
fascism: Nazism=National Socialism, Italian Fascism, Falangism
nationalism: civic nationalism, ethnic nationalism, cultural nationalism, economic nationalism
nationalism: Zionism, pan-Arabism, Pan-Africanism, Pan-Slavism, Pan-Germanism
feminism: liberal feminism, radical feminism, socialist feminism, postmodern feminism, ecofeminism
(political position): liberal, conservative, moderate=centrist, radical, reactionary
(theory of power distribution): pluralism=pluralist theory, elitism=elite theory, corporatism, Marxism
head of state: president, monarch, governor-general
(political office): president, vice president, prime minister, governor, mayor, senator, ambassador, judge
(great office of the UK): Prime Minister, Chancellor of the Exchequer, Foreign Secretary, Home Secretary, Lord Chancellor
(US cabinet office): secretary of state=Secretary of State, secretary of defense=Secretary of Defense, secretary of the treasury=Secretary of the Treasury, attorney general=Attorney General, national security advisor, chief of staff
(legislative leader): Speaker of the House, majority leader, minority leader, whip, president pro tempore, committee chair
(member of a parliament): backbencher, frontbencher, crossbencher, whip, Speaker
(US federal institution): Senate, House of Representatives, Supreme Court, presidency, Electoral College, Cabinet
(chamber of Congress): Senate, House of Representatives
(part of Congress or Parliament): upper house=upper chamber, lower house=lower chamber
(UK state institution): House of Commons=Commons, House of Lords=Lords, Cabinet, Supreme Court, Privy Council, civil service, Crown
(devolved legislature): Scottish Parliament, Senedd=Welsh Parliament=Welsh Assembly, Northern Ireland Assembly, London Assembly
legislature: Congress, Bundestag, Duma, Knesset, National Assembly, National People's Congress, Dáil, Riksdag
legislature: unicameral legislature, bicameral legislature
(member of the Lords): life peer, hereditary peer, Lords Spiritual
committee: standing committee, select committee, joint committee, conference committee
(stage of a bill): first reading, second reading, committee stage, report stage, third reading, royal assent=Royal Assent
(legislative device): filibuster, cloture, veto, amendment, discharge petition, unanimous consent, reconciliation
(presidential instrument): veto, executive order, pardon, executive agreement, signing statement, recess appointment, executive privilege
(removal procedure): impeachment, recall, vote of no confidence=motion of no confidence, resignation
government: coalition government, minority government, majority government, caretaker government
(party control): divided government, unified government
(model of representation): delegate model, trustee model, politico model
representation: descriptive representation, substantive representation, symbolic representation
US federal department: Department of State=State Department, Department of Defense=Defense Department, Department of the Treasury=Treasury Department, Department of Justice=Justice Department, Department of Homeland Security, Department of Education, Department of Agriculture=USDA, Department of Labor, Department of Commerce, Department of Energy
US federal agency: FBI=Federal Bureau of Investigation, CIA=Central Intelligence Agency, NSA=National Security Agency, EPA=Environmental Protection Agency, NASA, IRS=Internal Revenue Service, FEMA=Federal Emergency Management Agency, FCC=Federal Communications Commission, FTC=Federal Trade Commission, SEC=Securities and Exchange Commission, Federal Election Commission=FEC
UK government department: Treasury=HM Treasury, Home Office, Foreign Office, Ministry of Defence, Cabinet Office, Ministry of Justice
intelligence agency: CIA, KGB, MI5, MI6, Mossad, Stasi, GCHQ
(staffing system): spoils system=patronage, merit system
(stage of the policy cycle): agenda setting, policy formulation, policy adoption, policy implementation, policy evaluation
public policy: foreign policy, economic policy, social policy, environmental policy, defense policy=defence policy, immigration policy, education policy, health policy
public policy: distributive policy, redistributive policy, regulatory policy
(US social program): Social Security, Medicare, Medicaid, Supplemental Nutrition Assistance Program=SNAP=food stamps, Temporary Assistance for Needy Families=TANF, unemployment insurance, Earned Income Tax Credit=EITC
electoral system=voting system: first-past-the-post=first past the post=FPTP=plurality voting, proportional representation=PR, alternative vote=instant-runoff voting=ranked-choice voting, two-round system, supplementary vote
proportional representation: single transferable vote=STV, party list system, additional member system=mixed-member proportional
election: general election, primary election=primary, by-election=special election, local election, runoff election
election: presidential election, midterm election, gubernatorial election
primary election=primary: open primary, closed primary, top-two primary, blanket primary
(instrument of direct democracy): referendum=plebiscite, initiative, recall, petition
majority: simple majority, absolute majority, supermajority, qualified majority
(vote tally): popular vote, electoral vote
(electoral district process): reapportionment, redistricting, census, voter registration
(way of casting a vote): absentee voting=postal voting, early voting, proxy voting, electronic voting
(voting behaviour): retrospective voting, prospective voting, strategic voting=tactical voting, straight-ticket voting, split-ticket voting
(election contender): incumbent, challenger, running mate
(campaign funding): hard money, soft money, dark money, public funding
opinion poll: exit poll, straw poll, push poll, tracking poll, benchmark poll
(polling error source): sampling error, question wording, nonresponse, social desirability bias
political participation: voting, protest, lobbying, campaigning, volunteering, petitioning
(form of protest): strike, boycott, demonstration, sit-in, riot, hunger strike, petition
(political actor): political party, interest group=pressure group, think tank, mass media, social movement, bureaucracy
interest group=pressure group: insider group, outsider group
interest group: National Rifle Association=NRA, AARP, Sierra Club, American Civil Liberties Union=ACLU, Chamber of Commerce, AFL-CIO, American Medical Association
party system: one-party system, two-party system, multiparty system=multi-party system, dominant-party system
(change in party loyalty): realignment, dealignment, polarization=polarisation
US political party: Democratic Party=Democrats, Republican Party=Republicans=GOP, Whig Party=Whigs, Federalist Party=Federalists, Democratic-Republican Party=Democratic-Republicans, Libertarian Party, Green Party, Populist Party=People's Party, Progressive Party=Bull Moose Party, Know-Nothing Party, Free Soil Party
(side in the ratification debate): Federalists, Anti-Federalists=Antifederalists
UK political party: Conservative Party=Conservatives=Tories, Labour Party=Labour, Liberal Democrats=Lib Dems, Liberal Party, Scottish National Party=SNP, Plaid Cymru, Green Party, UKIP=UK Independence Party, Democratic Unionist Party=DUP, Sinn Féin
political party: Nazi Party=NSDAP, Social Democratic Party=SPD, Christian Democratic Union=CDU, Chinese Communist Party=CCP, Kuomintang=KMT=Guomindang, Indian National Congress, Muslim League, African National Congress=ANC, Ba'ath Party
right: civil right, political right, social right, economic right, cultural right
(basic freedom): freedom of speech=free speech=freedom of expression, freedom of religion=religious freedom, freedom of the press=press freedom, freedom of assembly, freedom of association, freedom of movement
(basic right): right to life, right to privacy, right to vote=suffrage, right to a fair trial, right to bear arms, right to counsel, right to education
(natural right): life, liberty, property
(civic duty): voting, jury duty=jury service, military service, taxation
(basis of citizenship): jus soli=birthright citizenship, jus sanguinis, naturalization=naturalisation
(instrument of repression): censorship, propaganda, surveillance, torture, imprisonment, exile
corruption: bribery, nepotism, embezzlement, cronyism, electoral fraud
(political violence): terrorism, civil war, coup=coup d'état, insurgency, assassination, genocide, revolution
(theory of international relations): realism, liberalism, constructivism, Marxism, feminism
(international system structure): unipolarity, bipolarity, multipolarity
(approach to foreign affairs): unilateralism, multilateralism, bilateralism, isolationism
(foreign policy tool): diplomacy, sanction=economic sanction, foreign aid, military force, espionage, propaganda
(state by power): superpower, great power, middle power, regional power, small state
(peace activity): peacekeeping, peacemaking, peacebuilding, peace enforcement
(international actor): state, intergovernmental organization=intergovernmental organisation=IGO, nongovernmental organization=non-governmental organization=non-governmental organisation=NGO, multinational corporation=transnational corporation=MNC=TNC
international organization=international organisation: United Nations=UN, European Union=EU, NATO=North Atlantic Treaty Organization, World Trade Organization=World Trade Organisation=WTO, International Monetary Fund=IMF, World Bank, OECD, OPEC, League of Nations, Commonwealth of Nations, Council of Europe
regional organization: European Union=EU, African Union, ASEAN=Association of Southeast Asian Nations, Arab League, Organization of American States=OAS, Mercosur, ECOWAS, Gulf Cooperation Council
(intergovernmental forum): G7=Group of Seven, G20, BRICS, Non-Aligned Movement, APEC
(principal organ of the UN): General Assembly=UN General Assembly, Security Council=UN Security Council, Secretariat, International Court of Justice=ICJ, Economic and Social Council=ECOSOC, Trusteeship Council
UN agency: World Health Organization=WHO, UNESCO, UNICEF, UNHCR, Food and Agriculture Organization=FAO, International Labour Organization=ILO, World Food Programme=WFP, United Nations Development Programme=UNDP, United Nations Environment Programme=UNEP
(institution of the European Union): European Commission, European Parliament, European Council, Council of the European Union=Council of Ministers, European Court of Justice=Court of Justice of the European Union=ECJ=CJEU, European Central Bank=ECB, European Court of Auditors
EU treaty: Treaty of Rome, Single European Act, Maastricht Treaty=Treaty on European Union, Treaty of Amsterdam=Amsterdam Treaty, Treaty of Nice, Treaty of Lisbon=Lisbon Treaty, Schengen Agreement
(early European community): European Coal and Steel Community=ECSC, European Economic Community=EEC=Common Market, Euratom=European Atomic Energy Community, European Free Trade Association=EFTA
(European arrangement): eurozone=euro area, Schengen Area, single market, customs union, Common Agricultural Policy
(mode of integration): supranationalism, intergovernmentalism, federalism
NGO: Amnesty International, Greenpeace, Oxfam, Red Cross, Human Rights Watch, Médecins Sans Frontières=Doctors Without Borders, World Wildlife Fund=WWF, Transparency International
militant group: al-Qaeda=Al-Qaeda, Islamic State=ISIS=ISIL, Taliban, Hamas, Hezbollah, Irish Republican Army=IRA, ETA, Boko Haram
arms control treaty: Non-Proliferation Treaty=NPT, SALT I, SALT II, INF Treaty, Anti-Ballistic Missile Treaty=ABM Treaty, Chemical Weapons Convention, New START
weapon of mass destruction: nuclear weapon, chemical weapon, biological weapon
peace agreement: Camp David Accords, Oslo Accords, Good Friday Agreement=Belfast Agreement, Dayton Accords=Dayton Agreement, Paris Peace Accords, Geneva Accords
(political scandal): Watergate, Iran-Contra affair, Teapot Dome scandal, Profumo affair, Dreyfus affair
(seat of government): White House, Capitol, Pentagon, Downing Street, Kremlin, Palace of Westminster
(political treatise): Leviathan, The Prince, The Social Contract, Two Treatises of Government, The Communist Manifesto=Communist Manifesto, On Liberty, The Spirit of the Laws, A Theory of Justice, Democracy in America, Common Sense
social science: political science, economics, sociology, psychology, anthropology, geography, history, linguistics
(field of political science): comparative politics, international relations, political theory=political philosophy, public administration, political economy
(article of the US Constitution): Article I, Article II, Article III, Article IV, Article V, Article VI
(presidential role): commander in chief=commander-in-chief, head of state, chief diplomat, chief legislator, party leader
(part of the Executive Office): Office of Management and Budget=OMB, National Security Council=NSC, Council of Economic Advisers, White House Office
(bureaucratic body): cabinet department, independent executive agency, regulatory agency, government corporation
(congressional committee): Rules Committee, Ways and Means Committee, Appropriations Committee, Judiciary Committee, Foreign Relations Committee, Armed Services Committee
(function of a legislature): lawmaking, representation, oversight=scrutiny, constituency service, budgeting
(local government form): mayor-council system, council-manager system, commission system, town meeting
political culture: moralistic political culture, individualistic political culture, traditionalistic political culture
(gerrymandering tactic): packing, cracking, hijacking
(nomination method): primary, caucus, convention
(campaign activity): canvassing, fundraising, advertising, debate, rally
(incentive to join a group): material incentive, solidary incentive, purposive incentive
lobbying: inside lobbying=direct lobbying, outside lobbying=grassroots lobbying
political party: cadre party, mass party, catch-all party, cartel party
(party document or organ): manifesto=party platform, party conference, national committee, shadow cabinet
(ministerial responsibility): collective responsibility, individual ministerial responsibility
sovereignty: internal sovereignty, external sovereignty
(basis of legitimacy): divine right, social contract, tradition, conquest
(political programme): Thatcherism, Reaganomics, Gaullism, Peronism, Kemalism, Third Way
(welfare regime): liberal welfare state, conservative welfare state, social democratic welfare state
(phase of regime change): liberalization=liberalisation, transition, consolidation, backsliding
(response to a threat in world politics): balancing, bandwagoning, appeasement, neutrality, deterrence
(diplomatic post): embassy, consulate, high commission, permanent mission
(EU free movement): free movement of goods, free movement of services, free movement of capital, free movement of people
(global goal framework): Millennium Development Goals=MDGs, Sustainable Development Goals=SDGs, Agenda 21
(political issue): immigration, health care=healthcare, abortion, gun control, taxation, education, climate change, national security
(head of government title): prime minister, chancellor, Taoiseach, premier, first minister
(political think tank): Brookings Institution, Heritage Foundation, Cato Institute, RAND Corporation, Fabian Society, Chatham House
(voter group): women, young people, seniors, union members, evangelicals, rural voters, independents
(national symbol): flag, anthem, coat of arms, motto, seal
(public service): education, health care, policing, defense=defence, public transport, sanitation, fire protection
(public official): legislator, judge, civil servant=bureaucrat, diplomat, minister, councillor=councilor
(development bank): World Bank, Asian Development Bank, African Development Bank, Inter-American Development Bank, European Investment Bank
(organ of state): legislature, cabinet, head of state, judiciary, armed forces=military, police, civil service, central bank
(actor in politics): political party, labor union=trade union=labour union, church, media, corporation, military, voter, nongovernmental organization=NGO, social movement, think tank
interest group=advocacy group=pressure group=special interest=special interest group: trade association, professional association, public interest group
(public office): president, vice president, prime minister, senator, representative, governor, mayor, judge, ambassador, attorney general, secretary of state, sheriff
elected official: senator, governor, mayor, councillor=councilor
(political ideal): liberty=freedom, equality, justice, security, peace, prosperity, solidarity, tolerance, stability, dignity
equality: equal opportunity=equality of opportunity, equality of outcome, equality before the law
(principle of government): separation of powers, popular sovereignty, rule of law, federalism, majority rule, minority rights, judicial review, accountability, transparency, limited government
ideology=political ideology: liberalism, conservatism, socialism, nationalism, fascism, anarchism, feminism, populism, environmentalism, libertarianism, pacifism
form of government=system of government=political system: democracy, monarchy, oligarchy, theocracy, dictatorship, anarchy
democracy: parliamentary democracy, presidential democracy
(political act): voting, protest=demonstration, petition, strike, boycott, lobbying, campaigning, donation, negotiation, resignation, veto, filibuster
public policy=government policy: foreign policy, tax policy, education policy, health policy, environmental policy, defense policy=defence policy, immigration policy, trade policy, energy policy, monetary policy
(US governing body): Congress=US Congress=U.S. Congress=United States Congress, Supreme Court=US Supreme Court=U.S. Supreme Court=United States Supreme Court=Supreme Court of the United States, White House, state legislature, city council, school board=board of education, Electoral College
constitution: US Constitution=U.S. Constitution=United States Constitution, state constitution, Articles of Confederation
government agency: federal agency, state agency
federal agency: Census Bureau=U.S. Census Bureau=US Census Bureau, Environmental Protection Agency=EPA, Internal Revenue Service=IRS, Federal Bureau of Investigation=FBI, Food and Drug Administration, NASA
(party by strength): majority party, minority party
electoral district=constituency: single-member district, multi-member district=multimember district
(element of an election): candidate, ballot, campaign, turnout=voter turnout, polling place, voter registration, runoff
(candidate by position): incumbent, challenger
(legislative session): regular session, special session, joint session, lame-duck session
(presidential speech): inaugural address, State of the Union address, farewell address
(US administration): Trump administration, Obama administration, Bush administration, Clinton administration, Reagan administration, Biden administration, Nixon administration
(outcome of a dispute): consensus, compromise, stalemate=deadlock=gridlock, escalation, majority vote
(abuse of power): corruption, censorship, electoral fraud=voter fraud, torture, persecution, gerrymandering, surveillance
corruption: bribery, nepotism, embezzlement, cronyism
(standing of a state): independence, autonomy, hegemony, dependency, neutrality
(change of membership): accession, withdrawal, expulsion, suspension
(status toward a state): citizen, permanent resident, refugee, stateless person, undocumented immigrant
(step in public spending): budget request, authorization, appropriation, audit
(political document): constitution, statute, treaty, resolution, party platform=manifesto, budget, executive order
`;
