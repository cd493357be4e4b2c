import type { SubjectTaxonomy } from '../Taxonomy';

export const MATHEMATICS: SubjectTaxonomy = `
(branch of mathematics): arithmetic, algebra, geometry, trigonometry, calculus, statistics, number theory, topology, combinatorics, set theory, probability theory
mathematics: pure mathematics, applied mathematics
geometry: Euclidean geometry, hyperbolic geometry, spherical geometry, projective geometry, differential geometry, analytic geometry=coordinate geometry
calculus: differential calculus, integral calculus, vector calculus
(number set): natural number=counting number, integer, rational number, real number, complex number
real number: rational number, irrational number
number: real number, imaginary number
number: algebraic number, transcendental number
number: positive number, negative number, zero
integer: even number, odd number
natural number: prime number=prime, composite number
(special number): prime number=prime, square number=perfect square, cube number=perfect cube, triangular number, perfect number, Fibonacci number
number: cardinal number, ordinal number
(numeral tradition): Roman numerals, Hindu-Arabic numerals=Arabic numerals, Babylonian numerals, Egyptian numerals, Maya numerals
mathematical constant: pi=π, Euler's number, golden ratio, imaginary unit
(way of writing a proportion): fraction, decimal, percentage=percent, ratio
fraction: proper fraction, improper fraction, mixed number
(part of a fraction): numerator, denominator
decimal: terminating decimal, repeating decimal=recurring decimal
(number notation): scientific notation=standard index form, decimal notation, expanded form
arithmetic operation: addition, subtraction, multiplication, division, exponentiation
(result of an operation): sum, difference, product, quotient, remainder
(part of a division): dividend, divisor, quotient, remainder
(part of a power or root): base, exponent, radicand, radical sign
(function of a number): square, cube, square root, cube root, reciprocal=multiplicative inverse, absolute value, factorial, logarithm
(divisibility relation): factor=divisor, multiple
(common factor or multiple): greatest common divisor=greatest common factor=highest common factor=GCD=GCF=HCF, least common multiple=lowest common multiple=LCM
(algebraic property): commutative property=commutative law=commutativity, associative property=associative law=associativity, distributive property=distributive law=distributivity, identity property, inverse property, closure
(special element): additive identity, multiplicative identity, additive inverse, multiplicative inverse
(approximation bound): upper bound, lower bound
(part of an expression): variable, constant, coefficient, exponent, operator, term
(algebraic statement): expression, equation, inequality
polynomial: monomial, binomial, trinomial
equation: linear equation, quadratic equation, cubic equation, exponential equation, logarithmic equation, rational equation, radical equation, trigonometric equation, differential equation
(method for quadratics): factoring=factorising=factorization=factorisation, completing the square, quadratic formula, graphing, square root property
(method for linear systems): substitution, elimination, graphing, Cramer's rule
(linear system by solutions): independent system, dependent system, inconsistent system
(form of a line equation): slope-intercept form, point-slope form, standard form
(factoring pattern): difference of squares=difference of two squares, perfect square trinomial, sum of cubes, difference of cubes
(kind of variation): direct variation=direct proportion, inverse variation=inverse proportion, joint variation
function: linear function, quadratic function, cubic function, exponential function, logarithmic function, trigonometric function, rational function, absolute value function, piecewise function
polynomial function: constant function, linear function, quadratic function, cubic function
function: even function, odd function
function: injection=injective function=one-to-one function, surjection=surjective function=onto function
function: increasing function, decreasing function, constant function
(set related to a function): domain, range, codomain
(graph feature): slope=gradient, x-intercept, y-intercept, vertex, asymptote, axis of symmetry
(point on a curve): local maximum=relative maximum, local minimum=relative minimum, inflection point=point of inflection, saddle point
asymptote: vertical asymptote, horizontal asymptote, oblique asymptote=slant asymptote
discontinuity: removable discontinuity, jump discontinuity, infinite discontinuity
interval: open interval, closed interval, half-open interval
(graph transformation): vertical shift, horizontal shift, vertical stretch, vertical compression, horizontal stretch, reflection
logarithm: natural logarithm, common logarithm, binary logarithm
(exponential change): exponential growth, exponential decay
axis: x-axis, y-axis, z-axis
coordinate system: Cartesian coordinates=rectangular coordinates, polar coordinates, cylindrical coordinates, spherical coordinates
sequence: arithmetic sequence=arithmetic progression, geometric sequence=geometric progression, Fibonacci sequence, quadratic sequence, harmonic sequence
(sequence parameter): common difference, common ratio, first term
(sequence definition): explicit formula, recursive formula=recurrence relation
series: arithmetic series, geometric series, harmonic series, Taylor series, Fourier series, alternating series, telescoping series
(limit behaviour): convergence, divergence
convergence test: ratio test, root test, integral test, comparison test, alternating series test, divergence test
(calculus concept): limit, derivative, integral, continuity
(calculus operation): differentiation, integration
(differentiation rule): power rule, product rule, quotient rule, chain rule, sum rule, constant multiple rule
integral: definite integral, indefinite integral=antiderivative
integral: line integral, surface integral, double integral, triple integral
(integration technique): integration by parts, integration by substitution=u-substitution, partial fractions=partial fraction decomposition, trigonometric substitution
numerical method: trapezoidal rule=trapezium rule, Simpson's rule, midpoint rule, Newton's method=Newton-Raphson method, Euler's method, bisection method
(volume method): disk method=disc method, washer method, shell method
differential equation: ordinary differential equation=ODE, partial differential equation=PDE
(differential operator): gradient, divergence, curl, Laplacian
theorem: mean value theorem=Mean Value Theorem, intermediate value theorem=Intermediate Value Theorem, extreme value theorem, Rolle's theorem, squeeze theorem, fundamental theorem of calculus=Fundamental Theorem of Calculus, Green's theorem, Stokes' theorem, divergence theorem
theorem: Pythagorean theorem=Pythagoras' theorem=Pythagorean Theorem, binomial theorem, fundamental theorem of algebra, fundamental theorem of arithmetic, remainder theorem, factor theorem, Fermat's Last Theorem, prime number theorem, four color theorem=four colour theorem
conjecture: Riemann hypothesis, Goldbach's conjecture, twin prime conjecture, Collatz conjecture, Poincaré conjecture, continuum hypothesis
(mathematical statement): axiom=postulate, definition, theorem, conjecture
(proved statement by role): theorem, lemma, corollary
proof: direct proof, proof by contradiction, proof by induction=mathematical induction, proof by contraposition, proof by exhaustion
(basic geometric object): point, line, plane, ray, line segment, angle
(pair of lines): parallel lines, perpendicular lines, skew lines
angle: acute angle, right angle, obtuse angle, straight angle, reflex angle
(angle pair): complementary angles, supplementary angles, vertical angles=vertically opposite angles, corresponding angles, alternate angles, adjacent angles
(polygon angle): interior angle, exterior angle
(angle unit): degree, radian, gradian
polygon: triangle, quadrilateral, pentagon, hexagon, heptagon, octagon, decagon
triangle: equilateral triangle, isosceles triangle, scalene triangle
triangle: right triangle=right-angled triangle, acute triangle, obtuse triangle
quadrilateral: square, rectangle, rhombus, trapezoid=trapezium, kite
parallelogram: rectangle, rhombus, square
shape: circle, triangle, rectangle, hexagon, pentagon, ellipse, trapezoid=trapezium
(side of a right triangle): hypotenuse, opposite side, adjacent side
(line in a triangle): median, altitude, angle bisector, perpendicular bisector
triangle center=triangle centre: centroid, circumcenter=circumcentre, incenter=incentre, orthocenter=orthocentre
(part of a circle): radius, diameter, circumference, chord, arc, tangent, secant, sector, segment
conic section: circle, ellipse, parabola, hyperbola
(element of a conic): focus, directrix, vertex, major axis, minor axis, eccentricity
(solid figure): cube, sphere, cylinder, cone, pyramid, triangular prism, torus
Platonic solid: tetrahedron, cube, octahedron, dodecahedron, icosahedron
(part of a polyhedron): face, edge, vertex
(geometric measure): length, perimeter, area, volume, angle
(dimension of a figure): length, width, height, radius, diagonal
geometric transformation: translation, rotation, reflection, dilation=enlargement, shear
(relation between figures): congruence, similarity, symmetry
symmetry: reflection symmetry=line symmetry, rotational symmetry, translational symmetry
(drawing instrument): ruler=straightedge, compass, protractor, set square
trigonometric function: sine=sin, cosine=cos, tangent=tan, cotangent=cot, secant=sec, cosecant=csc=cosec
inverse trigonometric function: arcsine, arccosine, arctangent
(triangle law): law of sines=sine rule=Law of Sines, law of cosines=cosine rule=Law of Cosines, Pythagorean theorem, Heron's formula
(sinusoid parameter): amplitude, period, phase shift, midline, frequency
(feature of a complex number): real part, imaginary part, modulus, argument, conjugate=complex conjugate
(linear algebra object): scalar, vector, matrix, tensor
(attribute of a vector): magnitude, direction
(vector product): dot product=scalar product, cross product=vector product
vector: unit vector, zero vector, position vector, normal vector, eigenvector
matrix: identity matrix, zero matrix, triangular matrix, symmetric matrix, orthogonal matrix, augmented matrix
(derived from a matrix): determinant, trace, rank, transpose, inverse, eigenvalue
(matrix subspace): null space=kernel, column space, row space, eigenspace
algebraic structure: group, ring, field, vector space, lattice
(structure-preserving map): homomorphism, homeomorphism, isometry
set operation: union, intersection, complement, difference, Cartesian product
set: empty set=null set, universal set, power set, subset
set: finite set, infinite set
(property of a relation): reflexivity, symmetry, transitivity, antisymmetry
(element of a graph): vertex=node, edge, path, cycle
graph: directed graph=digraph, undirected graph, weighted graph, complete graph, bipartite graph, planar graph
(counting arrangement): permutation, combination, partition
statistics: descriptive statistics, inferential statistics
(basic statistical notion): population, sample, parameter, statistic, variable
data: qualitative data=categorical data, quantitative data=numerical data
quantitative data: discrete data, continuous data
data: primary data, secondary data
(level of measurement): nominal scale, ordinal scale, interval scale, ratio scale
sampling: simple random sampling=simple random sample, stratified sampling=stratified sample, cluster sampling=cluster sample, systematic sampling=systematic sample, convenience sampling=opportunity sampling=convenience sample, quota sampling, snowball sampling
measure of central tendency: mean=arithmetic mean, median, mode, geometric mean, harmonic mean
measure of dispersion=measure of spread: range, variance, standard deviation, interquartile range=IQR, mean absolute deviation
(summary statistic): mean, median, mode, range, standard deviation, variance, skewness, kurtosis
(five-number summary value): minimum, first quartile=lower quartile, median, third quartile=upper quartile, maximum
quantile: quartile, quintile, decile, percentile
(frequency measure): relative frequency, cumulative frequency, frequency density
chart: bar chart=bar graph, histogram, pie chart, line graph=line chart, scatter plot=scatterplot=scatter graph=scatter diagram, box plot=boxplot=box-and-whisker plot, stem-and-leaf plot=stemplot, dot plot, frequency polygon, pictogram
(probability display): Venn diagram, tree diagram, contingency table=two-way table
(basic probability notion): experiment, outcome, event, sample space, random variable
(related events): independent events, dependent events, mutually exclusive events=disjoint events
probability: conditional probability, joint probability, marginal probability
probability: theoretical probability, experimental probability=empirical probability, subjective probability
probability: prior probability, posterior probability
(probability result): addition rule, multiplication rule, Bayes' theorem, law of large numbers, central limit theorem, empirical rule
random variable: discrete random variable, continuous random variable
(distribution function): probability density function=pdf, cumulative distribution function=CDF, probability mass function
probability distribution: normal distribution=Gaussian distribution=bell curve, binomial distribution, Poisson distribution, uniform distribution, exponential distribution, geometric distribution, hypergeometric distribution, t-distribution=t distribution=Student's t-distribution, chi-square distribution=chi-squared distribution, F distribution=F-distribution
hypothesis: null hypothesis, alternative hypothesis
(testing error): Type I error=type I error=false positive, Type II error=type II error=false negative
(inference quantity): p-value, significance level=level of significance, test statistic, critical value, confidence interval, standard error, margin of error, degrees of freedom, effect size, sample size
(test direction): one-tailed test, two-tailed test
statistical test: t-test=t test, z-test, chi-square test=chi-squared test, ANOVA=analysis of variance, Mann-Whitney U test, Wilcoxon test, sign test
chi-square test: goodness-of-fit test, test of independence, test for homogeneity
correlation: positive correlation, negative correlation, zero correlation
(regression quantity): slope, intercept, residual, correlation coefficient, coefficient of determination
(regression variable): explanatory variable=predictor variable, response variable, lurking variable
(estimation from a trend): interpolation, extrapolation
(place value): ones, tens, hundreds, thousands, tenths, hundredths, thousandths
(part of a subtraction or addition): addend, minuend, subtrahend
(approximation method): rounding, truncation, estimation
(degree of accuracy): decimal place, significant figure=significant digit
(error measure): absolute error, relative error, rounding error
(interest formula quantity): principal, interest rate, time, interest
(price change): discount, markup, sales tax, commission, tip
(compound measure): speed, density, pressure, unit price
(exponent rule): product rule, quotient rule, power rule, zero exponent rule, negative exponent rule
(algebraic manipulation): expanding, factoring=factorising, simplifying, substituting, rearranging
(polynomial feature): degree, leading coefficient, constant term, root=zero, multiplicity, end behavior=end behaviour
(polynomial division): long division, synthetic division
inequality: linear inequality, quadratic inequality, absolute value inequality, rational inequality
(way of writing a solution set): interval notation, set-builder notation, inequality notation, number line
(form of a quadratic): standard form, vertex form, factored form
(form of a complex number): rectangular form, polar form, exponential form
quadrant: first quadrant, second quadrant, third quadrant, fourth quadrant
line: horizontal line, vertical line, tangent line, secant line, normal line
(graph test): vertical line test, horizontal line test, first derivative test, second derivative test
limit: left-hand limit, right-hand limit, two-sided limit
derivative: first derivative, second derivative, partial derivative, directional derivative
convergence: absolute convergence, conditional convergence, uniform convergence
hyperbolic function: hyperbolic sine=sinh, hyperbolic cosine=cosh, hyperbolic tangent=tanh
trigonometric identity: Pythagorean identity, double-angle formula, half-angle formula, sum formula, reciprocal identity, cofunction identity
(congruence criterion): SSS, SAS, ASA, AAS, RHS
angle: angle of elevation, angle of depression
(angle in a circle): central angle, inscribed angle
polygon: regular polygon, irregular polygon
polygon: convex polygon, concave polygon
(view of a solid): plan view, front elevation, side elevation, net, cross-section
curve: cardioid, cycloid, spiral, catenary, lemniscate, helix
quadric surface: ellipsoid, paraboloid, hyperboloid, elliptic cone
(surface in topology): sphere, torus, Möbius strip, Klein bottle, projective plane
(mathematical space): vector space, metric space, topological space, probability space
group: cyclic group, symmetric group, dihedral group, alternating group
integral transform: Fourier transform, Laplace transform, wavelet transform
(matrix factorization): LU decomposition, QR decomposition, singular value decomposition=SVD, Cholesky decomposition
(element of linear programming): objective function, constraint, feasible region, decision variable, optimal solution
(distribution shape): symmetric distribution, positively skewed distribution=right-skewed distribution, negatively skewed distribution=left-skewed distribution, bimodal distribution
(estimated quantity): sample mean, population mean, sample proportion, population proportion, sample standard deviation, population standard deviation
estimate: point estimate, interval estimate
(sample relation): independent samples, paired samples=matched pairs=dependent samples
bias: selection bias, nonresponse bias=non-response bias, response bias, survivorship bias, publication bias
regression: linear regression, logistic regression, polynomial regression, exponential regression
(time series component): trend, seasonality=seasonal variation, cycle, random variation
(mathematical object): number, set, function, vector, matrix, equation, graph, group, inequality, tensor
(mathematical procedure): addition, subtraction, multiplication, division, exponentiation, differentiation, integration, factoring=factorization=factorisation, rounding, substitution
mathematical operation: arithmetic operation, set operation, logical operation
(geometric figure): point, line=straight line, plane, circle, triangle, rectangle, sphere, cube, cylinder, cone, pyramid, parabola, ellipse, angle
(measure of a figure): area, perimeter, volume, radius, diameter, height, slope=gradient, curvature, arc length
(special point): center=centre, intersection point, focus, vertex, inflection point, midpoint, origin, endpoint, intercept
(statistical quantity): mean=average=arithmetic mean, median, mode, variance, standard deviation, correlation coefficient, range, percentile, sample size, p-value, margin of error, standard error, degrees of freedom=degree of freedom, z-score
(way of presenting): formula, table, graph, verbal description, number line
(way of finding a value): measurement, calculation=computation, estimation, counting, simulation
(property in analysis): continuity, differentiability, integrability, monotonicity, convergence, boundedness, symmetry, periodicity, linearity, concavity
(part of a formula): variable, coefficient, exponent, sign, parenthesis=parentheses, subscript, denominator, numerator
(building block of a theory): definition, axiom=postulate, theorem, proof, conjecture, counterexample
(obtained from a function): derivative, antiderivative, limit, zero=root, inverse, maximum, minimum, asymptote, domain, range
(number word): hundred, thousand, million, billion, trillion
(simple fraction): one-half=half, one-third, one-quarter=one-fourth, one-fifth, one-tenth, two-thirds, three-quarters
axis=axes: horizontal axis=x-axis, vertical axis=y-axis, z-axis
sample: random sample, convenience sample, quota sample
(chance device): coin, die=dice, deck of cards, spinner, urn, roulette wheel
(relation between variables): correlation, causation, independence
(span of time): second, minute, hour, day, week, month, year, decade, century, millennium
(area of mathematics): algebra, geometry, calculus, probability theory, statistics, number theory, topology, set theory, combinatorics, logic, arithmetic
`;
