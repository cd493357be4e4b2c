import type { SubjectTaxonomy } from '../Taxonomy';

export const ECONOMICS: SubjectTaxonomy = `
(branch of economics): microeconomics, macroeconomics, econometrics
(kind of economic statement): positive statement, normative statement
economic system: capitalism, socialism, feudalism, mercantilism
economy: market economy=free market economy, command economy=planned economy=centrally planned economy, mixed economy, traditional economy
(school of economics): classical economics, neoclassical economics, Keynesian economics=Keynesianism, monetarism, Marxian economics, Austrian School=Austrian school, behavioral economics=behavioural economics, supply-side economics, physiocracy
factor of production: land, labor=labour, capital, entrepreneurship=enterprise
capital: physical capital, human capital, financial capital, natural capital, social capital
income: wage, rent, interest, profit, dividend
(economic actor): household, firm, government, bank
(market role): consumer, producer, worker, investor, saver, borrower, lender
economic sector: primary sector, secondary sector, tertiary sector=service sector, quaternary sector
(sector by ownership): public sector, private sector, voluntary sector=third sector=nonprofit sector
industry: agriculture, mining, manufacturing, construction, retail, banking, tourism, transport
(economic activity): production, consumption, distribution, exchange, saving, investment
(market force): supply, demand
(market quantity): quantity demanded, quantity supplied, equilibrium price, equilibrium quantity
(market state): shortage=excess demand, surplus=excess supply, equilibrium
(economic curve): demand curve, supply curve, indifference curve, budget constraint=budget line, production possibilities frontier=production possibility frontier=PPF, Phillips curve, Laffer curve, Lorenz curve, yield curve
(economic law): law of demand, law of supply, law of diminishing returns, Say's law, Okun's law, Gresham's law, law of one price
good: normal good, inferior good
good: substitute=substitute good, complement=complementary good
good: private good, public good, common resource=common-pool resource, club good
good: consumer good, capital good, intermediate good
good: merit good, demerit good
good: durable good, nondurable good=non-durable good
elasticity: price elasticity of demand=PED, price elasticity of supply=PES, income elasticity of demand=YED, cross-price elasticity of demand=cross elasticity of demand=XED
demand: elastic demand, inelastic demand, unitary elastic demand
(effect of a price change): income effect, substitution effect, wealth effect
utility: total utility, marginal utility
(welfare measure): consumer surplus, producer surplus, deadweight loss, tax revenue
price control: price ceiling=maximum price, price floor=minimum price
(government intervention): tax, subsidy, price control, regulation, quota, tradable permit=marketable permit
cost: fixed cost, variable cost, marginal cost, average cost=average total cost, total cost
cost: explicit cost, implicit cost, sunk cost, transaction cost
cost: private cost, social cost, external cost
cost: direct cost, indirect cost
revenue: total revenue, marginal revenue, average revenue
(output measure): total product, marginal product, average product
profit: accounting profit, economic profit=supernormal profit, normal profit
profit: gross profit, operating profit=operating income, net profit=net income
(returns to scale): economies of scale=increasing returns to scale, diseconomies of scale=decreasing returns to scale, constant returns to scale
(time horizon): short run, long run
efficiency: productive efficiency, allocative efficiency, dynamic efficiency
market structure: perfect competition, monopolistic competition, oligopoly, monopoly, monopsony
(firm by pricing power): price taker, price maker
barrier to entry: patent, economies of scale, brand loyalty, predatory pricing, licensing
market failure: externality, public good, asymmetric information=information asymmetry, market power
externality: positive externality, negative externality
(incentive problem): moral hazard, adverse selection, free rider problem=free-rider problem, principal-agent problem, tragedy of the commons, rent-seeking=rent seeking
(strategic game): prisoner's dilemma, stag hunt, ultimatum game, dictator game, coordination game
market: labor market=labour market, goods market=product market, financial market, housing market
financial market: stock market=equity market, bond market, money market, foreign exchange market=forex market, derivatives market
(securities market stage): primary market, secondary market
(market trend): bull market, bear market
(national income measure): gross domestic product=GDP, gross national product=GNP, net national product=NNP, disposable income, personal income
gross domestic product=GDP: nominal GDP, real GDP, potential GDP=potential output
(component of aggregate demand): consumption=consumer spending, investment, government spending=government purchases=government expenditure, net exports
(circular flow item): saving, taxation, imports, exports, investment, government spending
(macroeconomic aggregate): aggregate demand, aggregate supply, money supply, price level
(macroeconomic indicator): inflation, unemployment, economic growth, interest rate, exchange rate, productivity, trade balance=balance of trade
(phase of the business cycle): expansion, peak, recession=contraction, trough
(output gap): recessionary gap=deflationary gap, inflationary gap
economic indicator: leading indicator, lagging indicator, coincident indicator
(price level change): inflation, deflation, disinflation, stagflation
inflation: demand-pull inflation, cost-push inflation, built-in inflation
price index: Consumer Price Index=consumer price index=CPI, Producer Price Index=producer price index=PPI, GDP deflator, Retail Price Index=RPI
unemployment: cyclical unemployment=demand-deficient unemployment, frictional unemployment, structural unemployment, seasonal unemployment
(labour market measure): unemployment rate, labor force participation rate=labour force participation rate, employment rate, vacancy rate
(propensity): marginal propensity to consume=MPC, marginal propensity to save=MPS, marginal propensity to import
economic policy: fiscal policy, monetary policy, supply-side policy, trade policy, industrial policy
fiscal policy: expansionary fiscal policy, contractionary fiscal policy
monetary policy: expansionary monetary policy=loose monetary policy, contractionary monetary policy=tight monetary policy
(monetary policy tool): open market operations, reserve requirement, discount rate, quantitative easing=QE, forward guidance
interest rate: nominal interest rate, real interest rate
interest rate: federal funds rate, discount rate, prime rate, LIBOR, mortgage rate
interest: simple interest, compound interest
(budget position): budget deficit, budget surplus, balanced budget
government spending: mandatory spending, discretionary spending
tax: income tax, sales tax, value-added tax=value added tax=VAT, property tax, corporate tax=corporation tax=corporate income tax, payroll tax, excise tax=excise duty, capital gains tax, inheritance tax=estate tax, carbon tax
tax: progressive tax, regressive tax, proportional tax=flat tax
tax: direct tax, indirect tax
(structural reform): privatization=privatisation, nationalization=nationalisation, deregulation, trade liberalization=trade liberalisation, austerity
(function of money): medium of exchange, unit of account, store of value, standard of deferred payment
money: commodity money, fiat money, representative money
(monetary aggregate): monetary base=M0, M1, M2, M3
(means of payment): cash, check=cheque, credit card, debit card, bank transfer
currency: dollar, euro, pound sterling=sterling, yen, yuan=renminbi, Swiss franc, rupee, peso, ruble=rouble
central bank: Federal Reserve=Fed, Bank of England, European Central Bank=ECB, Bank of Japan, People's Bank of China, Bundesbank
financial institution: commercial bank, investment bank, central bank, credit union, insurance company, pension fund, mutual fund, hedge fund, building society
bank account: checking account=current account, savings account, certificate of deposit=CD, money market account
financial instrument: stock=share, bond, derivative, commercial paper, certificate of deposit
stock=share: common stock=ordinary share, preferred stock=preference share
bond: government bond, corporate bond, municipal bond
(US government security): Treasury bill=T-bill, Treasury note, Treasury bond
(feature of a bond): face value=par value, coupon rate, maturity, yield
derivative: option, futures contract, forward contract, swap
option: call option, put option
stock exchange: New York Stock Exchange=NYSE, Nasdaq=NASDAQ, London Stock Exchange, Tokyo Stock Exchange
stock index: Dow Jones Industrial Average=Dow, S&P 500, FTSE 100, Nikkei, DAX
risk: credit risk=default risk, liquidity risk, interest rate risk, operational risk, currency risk=exchange rate risk, political risk
(investment appraisal measure): net present value=NPV, internal rate of return=IRR, payback period, accounting rate of return=average rate of return, profitability index
(time value quantity): present value, future value, discount rate
(source of finance): bank loan, overdraft, trade credit, venture capital, retained earnings=retained profit, crowdfunding, leasing, grant, share capital
financing: debt financing, equity financing
insurance: health insurance, life insurance, auto insurance=car insurance, property insurance, liability insurance
(insurance payment): premium, deductible, copayment, coinsurance
(trade advantage): absolute advantage, comparative advantage
(trade stance): free trade, protectionism, autarky
trade barrier: tariff, quota=import quota, embargo, subsidy, voluntary export restraint
(trade position): trade deficit, trade surplus
(balance of payments account): current account, capital account, financial account
exchange rate regime: floating exchange rate=flexible exchange rate, fixed exchange rate=pegged exchange rate, managed float
(change in currency value): appreciation, depreciation
(official change in currency value): devaluation, revaluation
economic integration: free trade area, customs union, common market, monetary union=currency union
trade agreement: NAFTA=North American Free Trade Agreement, GATT=General Agreement on Tariffs and Trade, USMCA, Trans-Pacific Partnership=TPP
economic crisis: Great Depression, Great Recession, Asian financial crisis, dot-com bubble, oil crisis, European debt crisis, South Sea Bubble, tulip mania
(form of business): sole proprietorship=sole trader, partnership, corporation, limited liability company=LLC, cooperative=co-operative, franchise
limited company: private limited company, public limited company=plc
(business combination): merger, acquisition=takeover, joint venture, strategic alliance
(direction of integration): horizontal integration, vertical integration, conglomerate integration
(foreign market entry mode): exporting, licensing, franchising, joint venture, foreign direct investment=FDI
stakeholder: shareholder=stockholder, employee, customer, supplier, creditor, government, local community
(business function): marketing, finance, human resources=HR, operations, research and development=R&D, accounting
(management function): planning, organizing=organising, leading, controlling, staffing
(management level): top management, middle management, first-line management
corporate officer: chief executive officer=CEO, chief financial officer=CFO, chief operating officer=COO, chief information officer=CIO
planning: strategic planning, tactical planning, operational planning, contingency planning
organizational structure=organisational structure: functional structure, divisional structure, matrix structure, network structure
leadership style: autocratic leadership, democratic leadership=participative leadership, laissez-faire leadership, transformational leadership, transactional leadership, servant leadership
(theory of work motivation): hierarchy of needs, two-factor theory, expectancy theory, equity theory, goal-setting theory, Theory X, Theory Y
(personnel activity): recruitment, selection, training, performance appraisal, compensation, onboarding=induction
(job design method): job rotation, job enlargement, job enrichment, job sharing
pay: salary, hourly wage, commission, bonus, piece rate, profit sharing
(industrial action): strike, lockout, picketing, boycott, work-to-rule
(SWOT element): strength, weakness, opportunity, threat
(strategy tool): SWOT analysis, PESTEL analysis=PESTLE analysis, five forces=Porter's five forces, BCG matrix=Boston matrix, Ansoff matrix, balanced scorecard, value chain
(growth strategy): market penetration, market development, product development, diversification
(competitive strategy): cost leadership, differentiation, focus strategy
(element of the marketing mix): product, price, place, promotion
promotion: advertising, personal selling, sales promotion, public relations, direct marketing, sponsorship
market segmentation: demographic segmentation, geographic segmentation, psychographic segmentation, behavioral segmentation=behavioural segmentation
(stage of the product life cycle): introduction, growth, maturity, decline
(adopter category): innovator, early adopter, early majority, late majority, laggard
pricing strategy: penetration pricing, price skimming=skimming, cost-plus pricing, competitive pricing, psychological pricing, dynamic pricing
(member of a supply chain): supplier, manufacturer, wholesaler, retailer, consumer
production method: job production, batch production, flow production=mass production, mass customization=mass customisation
accounting: financial accounting, managerial accounting=management accounting, tax accounting, auditing
(accounting basis): accrual accounting=accrual basis, cash accounting=cash basis
financial statement: balance sheet=statement of financial position, income statement=profit and loss account, cash flow statement=statement of cash flows, statement of retained earnings
(account type): asset, liability, equity=owner's equity=stockholders' equity, revenue, expense
(side of an account): debit, credit
asset: current asset, fixed asset=non-current asset=long-term asset
asset: cash, accounts receivable, inventory, prepaid expense, equipment, land, goodwill
liability: accounts payable, notes payable, unearned revenue=deferred revenue, accrued expense, bonds payable
(accounting record): journal, ledger=general ledger, trial balance, chart of accounts
(cash flow category): operating activities, investing activities, financing activities
(inventory costing method): FIFO, LIFO, weighted average, specific identification
(cost allocation over time): depreciation, amortization=amortisation, depletion
(depreciation method): straight-line method, declining balance method=reducing balance method, units-of-production method
(manufacturing cost): direct materials, direct labor=direct labour, manufacturing overhead
financial ratio: current ratio, quick ratio=acid-test ratio, debt-to-equity ratio, return on equity=ROE, return on assets=ROA, profit margin, earnings per share=EPS, price-earnings ratio=P/E ratio, inventory turnover
(aspect of financial health): liquidity, solvency, profitability, efficiency
(accounting standard): GAAP=generally accepted accounting principles, IFRS=International Financial Reporting Standards
(basic economic concept): scarcity, opportunity cost, incentive, specialization=specialisation, efficiency, equity
(determinant of demand): income, tastes=preferences, population, expectations, price of substitutes
expectations: rational expectations, adaptive expectations
(cost of inflation): menu cost, shoe-leather cost, bracket creep
(fiscal side effect): multiplier effect, crowding out, accelerator effect, Ricardian equivalence
(macroeconomic model): IS-LM model, AD-AS model=AD/AS model, Keynesian cross, Solow model, Harrod-Domar model, circular flow model
(motive for holding money): transactions motive, precautionary motive, speculative motive
reserves: required reserves, excess reserves
(tax rate): marginal tax rate, average tax rate
(concentration or inequality index): Herfindahl-Hirschman Index=HHI, concentration ratio, Gini coefficient, Lerner index
price discrimination: first-degree price discrimination, second-degree price discrimination, third-degree price discrimination
(oligopoly model): Cournot model, Bertrand model, Stackelberg model, kinked demand curve
auction: English auction, Dutch auction, sealed-bid auction
(development policy): import substitution, export-led growth, structural adjustment, land reform
(international monetary order): gold standard, Bretton Woods system, bimetallism, European Monetary System
loan: mortgage, student loan, auto loan=car loan, payday loan, personal loan
(asset class): stocks=equities, bonds, real estate, commodities, cash
risk: systematic risk=market risk, unsystematic risk=firm-specific risk
(market efficiency form): weak form efficiency, semi-strong form efficiency, strong form efficiency
(cash flow stream): annuity, perpetuity, lump sum
(corporate action): dividend, stock split, share buyback=stock repurchase, initial public offering=IPO, rights issue
credit rating agency: Moody's, Standard & Poor's, Fitch
budget: sales budget, production budget, cash budget, capital budget
(costing system): job order costing, process costing, activity-based costing=ABC, standard costing
(inventory class): raw materials, work in process=work in progress, finished goods
(inventory system): perpetual inventory system, periodic inventory system
(accounting principle): going concern, matching principle, revenue recognition, materiality, conservatism=prudence, historical cost, full disclosure
(journal entry type): adjusting entry, closing entry, reversing entry
(quality method): quality control, quality assurance, total quality management=TQM, Six Sigma, kaizen, benchmarking
market research: primary research=field research, secondary research=desk research
consumer product: convenience product, shopping product, specialty product, unsought product
(stage of the buying decision): need recognition, information search, evaluation of alternatives, purchase decision, post-purchase evaluation
(strategic marketing step): segmentation, targeting, positioning
(commerce model): business-to-business=B2B, business-to-consumer=B2C, consumer-to-consumer=C2C
retailer: supermarket, department store, convenience store, discount store, specialty store
(portfolio matrix category): star, cash cow, question mark=problem child, dog
(base of managerial power): legitimate power, reward power, coercive power, expert power, referent power
(managerial skill): technical skills, interpersonal skills=human skills, conceptual skills
commodity: oil, gold, wheat, copper, coffee, cotton, natural gas, sugar, iron ore
(export product): cars, machinery, electronics, textiles, steel, chemicals, food
(household expense): housing, food, transportation, clothing, health care, entertainment, utilities
(business expense): rent, wages, utilities, insurance, advertising, depreciation, supplies
company: Walmart, Amazon, Apple, Coca-Cola, McDonald's, Nike, Starbucks, Toyota, General Electric, Procter & Gamble, Unilever, Nestlé, IKEA, Tesco
(large bank): JPMorgan Chase, Goldman Sachs, Citigroup, Bank of America, HSBC, Barclays, Deutsche Bank, Lehman Brothers, Wells Fargo
(oil company): ExxonMobil, Shell, BP, Chevron, Saudi Aramco, Standard Oil, Gazprom
(employee benefit): health insurance, pension, paid leave, stock option, company car, childcare
(business objective): profit maximization=profit maximisation, growth, survival, market share, customer satisfaction, social responsibility
(project constraint): scope, time, cost, quality
(economic variable): gross domestic product=GDP, inflation, unemployment, consumption, investment, exports, imports, money supply, interest rate, exchange rate, national debt=public debt=government debt, productivity, tax revenue, government spending, saving, wage
(figure of a firm): revenue=turnover, profit, cost, equity, debt, market share, cash flow, inventory, market capitalization, dividend, depreciation
cost: production cost=cost of production, transaction cost, transport cost=transportation cost
(role in the economy): entrepreneur, employee, consumer, investor, lender=creditor, borrower=debtor, taxpayer, supplier, manager, landlord, regulator
(party to foreign trade): exporter, importer
(party to employment): employer, employee
(economic action): production, consumption, trade, saving, investment, lending, borrowing, advertising, speculation, hiring, pricing
industry: agriculture, mining, construction, retail, tourism, banking, insurance, transportation, health care=healthcare, telecommunications, manufacturing
payment: wage, tax, interest, rent, dividend, pension, subsidy, fee, premium, royalty, commission, fine, reimbursement
wage: minimum wage, living wage
asset: stock, bond, real estate, cash, gold, patent, bank deposit, equipment, inventory, accounts receivable
(form of money): coin, banknote=paper money=paper currency, check=cheque, bank deposit, cryptocurrency
(balance): surplus, deficit=shortfall
(output of an economy): good, service
(state of the economy): boom, recession=downturn, stagnation, recovery=upswing, stagflation
(government measure): subsidy, tariff, quota, minimum wage, tax cut, nationalization=nationalisation, privatization=privatisation, price ceiling, deregulation, bailout, redistribution
(influence on supply or demand): price, income, taste=preference, input cost, technology, expectation, population, advertising
(measure of welfare): standard of living=living standard, cost of living, poverty rate, life expectancy, Gini coefficient, literacy rate, unemployment rate
(threshold of poverty): poverty line=poverty level=poverty threshold, median income
(labor market group): employed, unemployed, discouraged worker, retiree
(population by work): labor force=labour force=workforce, economically inactive population
(labor relations process): collective bargaining, strike, lockout, arbitration, mediation
(stage of a product): raw material, intermediate good, final good=finished good
(department of a firm): purchasing=procurement, production, marketing, finance, human resources, accounting, logistics, research and development=R&D, customer service
(organization by purpose): business=company=firm, nonprofit organization=nonprofit=non-profit, government agency, household
(example good): car, bread, coffee, pizza, gasoline=petrol, wheat, computer, shoe, cigarette, house, clothing, book, haircut
(basic idea of economics): scarcity, opportunity cost, incentive, competition, division of labor=division of labour, utility, risk, private property, comparative advantage
(financial trouble): default, bank run, bubble, credit crunch, hyperinflation, stock market crash
bank: national bank, state bank
good: collective good=public good, private good
economy: capitalist economy=market economy, command economy=planned economy, traditional economy
`;
