# Every concept, in teaching order within its skill. Lessons are in concepts/<skill>/<id>.yaml.

- id: number-ordering
  skill: number_sense
  title: Bigger, Smaller, In Between
  summary: Number lines, ordering, the halfway number
  minGrade: 1
  maxGrade: 3
  prerequisiteIds: []

- id: addition-and-subtraction
  skill: number_sense
  title: Adding and Taking Away
  summary: Story sums, differences, making two amounts equal
  minGrade: 1
  maxGrade: 4
  prerequisiteIds: []

- id: place-value
  skill: number_sense
  title: What Each Digit Is Worth
  summary: Building the largest or smallest number, rounding, estimating
  minGrade: 1
  maxGrade: 6
  prerequisiteIds: [number-ordering]

- id: money
  skill: number_sense
  title: Coins and Change
  summary: Totals, change, fewest coins, best buy
  minGrade: 1
  maxGrade: 6
  prerequisiteIds: [addition-and-subtraction]

- id: clocks-and-time
  skill: number_sense
  title: Clocks and Time
  summary: Reading clocks, elapsed time, fast and slow clocks
  minGrade: 1
  maxGrade: 7
  prerequisiteIds: [addition-and-subtraction]

- id: multiplication-and-division
  skill: number_sense
  title: Equal Groups
  summary: Arrays, sharing, multi-step stories
  minGrade: 2
  maxGrade: 5
  prerequisiteIds: [addition-and-subtraction]

- id: measurement-units
  skill: number_sense
  title: Measuring and Changing Units
  summary: Comparing lengths, converting length, mass and capacity
  minGrade: 1
  maxGrade: 7
  prerequisiteIds: [number-ordering]

- id: arithmetic-properties
  skill: number_sense
  title: Calculate the Smart Way
  summary: Order of operations, regrouping, pulling out a common factor
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [multiplication-and-division, place-value]

- id: parity
  skill: number_sense
  title: Odd and Even
  summary: Parity of sums and products
  minGrade: 2
  maxGrade: 8
  prerequisiteIds: [addition-and-subtraction]

- id: factors-and-multiples
  skill: number_sense
  title: Factors and Multiples
  summary: Factor pairs, multiples in a range
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [multiplication-and-division]

- id: divisibility-rules
  skill: number_sense
  title: Divisibility Shortcuts
  summary: Tests for 2, 3, 4, 5, 8, 9 and 11, missing digits
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [factors-and-multiples, place-value]

- id: primes
  skill: number_sense
  title: Primes and Factor Trees
  summary: Prime factorization, counting divisors, factors of factorials
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [factors-and-multiples]

- id: gcf-and-lcm
  skill: number_sense
  title: Shared Factors, Shared Multiples
  summary: Events that line up, largest equal groups
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [primes]

- id: remainders
  skill: number_sense
  title: What Is Left Over?
  summary: Remainders of sums and products, several remainder clues at once
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [multiplication-and-division]

- id: negative-numbers
  skill: number_sense
  title: Below Zero
  summary: Signed arithmetic, absolute value
  minGrade: 5
  maxGrade: 8
  prerequisiteIds: [arithmetic-properties]

- id: powers-and-roots
  skill: number_sense
  title: Powers and Roots
  summary: Squares, cubes, exponent rules, comparing powers
  minGrade: 5
  maxGrade: 8
  prerequisiteIds: [arithmetic-properties, primes]

- id: unit-fractions
  skill: fractions
  title: Fair Shares
  summary: Halves, thirds, quarters, the shaded part of a picture
  minGrade: 1
  maxGrade: 4
  prerequisiteIds: []

- id: fraction-comparison
  skill: fractions
  title: Which Fraction Is Bigger?
  summary: Equivalent fractions, simplest form, benchmarks
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [unit-fractions, multiplication-and-division]

- id: fraction-of-amount
  skill: fractions
  title: Part of an Amount
  summary: Finding the part or the whole, a fraction of what remains
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [unit-fractions, multiplication-and-division]

- id: fraction-addition
  skill: fractions
  title: Adding and Subtracting Fractions
  summary: Common denominators, mixed numbers
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [fraction-comparison]

- id: fraction-multiplication
  skill: fractions
  title: Multiplying and Dividing Fractions
  summary: Cancelling, reciprocals, stacked fractions
  minGrade: 5
  maxGrade: 8
  prerequisiteIds: [fraction-of-amount, fraction-comparison]

- id: decimals
  skill: fractions
  title: Decimals
  summary: Decimal arithmetic, converting, repeating decimals
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [place-value, fraction-comparison]

- id: ratios
  skill: fractions
  title: Ratios
  summary: Sharing in a ratio, linked ratios, before and after
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [fraction-of-amount]

- id: proportions
  skill: fractions
  title: Scaling Up and Down
  summary: Unit rates, maps, recipes, inverse proportion
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [ratios]

- id: percents
  skill: fractions
  title: Percents
  summary: Part, whole and percent, circle graphs
  minGrade: 5
  maxGrade: 8
  prerequisiteIds: [decimals, fraction-of-amount]

- id: percent-change
  skill: fractions
  title: Sales, Raises and Mixtures
  summary: Repeated changes, reversing a change, concentration
  minGrade: 6
  maxGrade: 8
  prerequisiteIds: [percents]

- id: speed-distance-time
  skill: fractions
  title: Speed, Distance and Time
  summary: Meeting, catching up, average speed
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [proportions, clocks-and-time]

- id: work-rates
  skill: fractions
  title: Working Together
  summary: Shared jobs, filling and draining
  minGrade: 5
  maxGrade: 8
  prerequisiteIds: [proportions, fraction-addition]

- id: unknown-values
  skill: algebra
  title: Find the Hidden Number
  summary: Boxes and picture symbols in number sentences
  minGrade: 1
  maxGrade: 4
  prerequisiteIds: [addition-and-subtraction]

- id: balance-substitution
  skill: algebra
  title: Balance Scales and Fair Trades
  summary: Swapping equal things, chains of exchanges
  minGrade: 1
  maxGrade: 6
  prerequisiteIds: [unknown-values]

- id: inverse-operations
  skill: algebra
  title: Work Backward
  summary: Undoing steps from the final result
  minGrade: 2
  maxGrade: 8
  prerequisiteIds: [unknown-values]

- id: bar-models
  skill: algebra
  title: Draw It with Bars
  summary: Sum and difference, times as many
  minGrade: 2
  maxGrade: 6
  prerequisiteIds: [unknown-values]

- id: age-problems
  skill: algebra
  title: Age Puzzles
  summary: The age gap stays fixed, total ages over time
  minGrade: 2
  maxGrade: 8
  prerequisiteIds: [bar-models]

- id: assumption-method
  skill: algebra
  title: Heads and Legs
  summary: Assume all are one kind, then adjust
  minGrade: 3
  maxGrade: 7
  prerequisiteIds: [multiplication-and-division]

- id: averages
  skill: algebra
  title: Averages
  summary: Mean as total over count, missing values, combined groups
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [multiplication-and-division]

- id: median-and-mode
  skill: algebra
  title: Median, Mode and Range
  summary: Building a list from its statistics
  minGrade: 5
  maxGrade: 8
  prerequisiteIds: [averages]

- id: expressions
  skill: algebra
  title: Letters and Made-Up Symbols
  summary: Substituting, simplifying, newly defined operations
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [arithmetic-properties, unknown-values]

- id: linear-equations
  skill: algebra
  title: Write It, Then Solve It
  summary: One unknown, turning a story into an equation
  minGrade: 5
  maxGrade: 8
  prerequisiteIds: [expressions, balance-substitution]

- id: systems-of-equations
  skill: algebra
  title: More Than One Unknown
  summary: Substitution, adding equations, whole-number solutions
  minGrade: 5
  maxGrade: 8
  prerequisiteIds: [linear-equations]

- id: inequalities
  skill: algebra
  title: At Least, At Most
  summary: Bounds, integer solutions in a range
  minGrade: 6
  maxGrade: 8
  prerequisiteIds: [linear-equations, negative-numbers]

- id: lines-and-slope
  skill: algebra
  title: Lines and Slope
  summary: Slope, intercepts, crossing lines
  minGrade: 7
  maxGrade: 8
  prerequisiteIds: [linear-equations, coordinates]

- id: factoring
  skill: algebra
  title: Expanding and Factoring
  summary: Difference of squares, simple quadratics
  minGrade: 7
  maxGrade: 8
  prerequisiteIds: [linear-equations, powers-and-roots]

- id: plane-shapes
  skill: geometry
  title: Know Your Shapes
  summary: Sides, corners, naming and spotting shapes
  minGrade: 1
  maxGrade: 4
  prerequisiteIds: []

- id: tiling-and-dissection
  skill: geometry
  title: Pieces That Fit
  summary: Missing pieces, tiling, cutting, overlapping layers
  minGrade: 1
  maxGrade: 8
  prerequisiteIds: [plane-shapes]

- id: symmetry
  skill: geometry
  title: Mirrors, Flips and Turns
  summary: Reflection, rotation, lines of symmetry
  minGrade: 1
  maxGrade: 8
  prerequisiteIds: [plane-shapes]

- id: paper-folding
  skill: geometry
  title: Fold, Cut, Unfold
  summary: Punched holes, folded sheets
  minGrade: 1
  maxGrade: 8
  prerequisiteIds: [symmetry]

- id: polycubes
  skill: geometry
  title: Block Buildings
  summary: Hidden cubes, views from each side, painted cubes
  minGrade: 1
  maxGrade: 8
  prerequisiteIds: [plane-shapes]

- id: nets-and-dice
  skill: geometry
  title: Nets and Dice
  summary: Folding nets, opposite faces, edges and vertices
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [polycubes]

- id: perimeter
  skill: geometry
  title: The Distance Around
  summary: Segment lengths, staircase shapes, joined rectangles
  minGrade: 2
  maxGrade: 8
  prerequisiteIds: [plane-shapes, addition-and-subtraction]

- id: rectangle-area
  skill: geometry
  title: Squares, Rectangles and Area
  summary: Grid area, missing sides, rectangle puzzles
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [multiplication-and-division, plane-shapes]

- id: triangle-area
  skill: geometry
  title: Triangle and Trapezoid Area
  summary: Base and height, parallelograms, trapezoids
  minGrade: 5
  maxGrade: 8
  prerequisiteIds: [rectangle-area]

- id: shaded-regions
  skill: geometry
  title: Shaded Regions
  summary: Subtracting, rearranging and overlapping areas
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [rectangle-area, tiling-and-dissection]

- id: angles
  skill: geometry
  title: Angle Chasing
  summary: Straight lines, parallel lines, triangle sum, clock hands
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [plane-shapes, addition-and-subtraction]

- id: triangles-and-polygons
  skill: geometry
  title: Triangle and Polygon Facts
  summary: Isosceles triangles, triangle inequality, polygon angles
  minGrade: 5
  maxGrade: 8
  prerequisiteIds: [angles, perimeter]

- id: circles
  skill: geometry
  title: Circles
  summary: Circumference, area, sectors, touching and rolling circles
  minGrade: 6
  maxGrade: 8
  prerequisiteIds: [shaded-regions, perimeter]

- id: pythagorean-theorem
  skill: geometry
  title: Right Triangles
  summary: Pythagorean theorem, triples, 45-45-90 and 30-60-90 triangles
  minGrade: 7
  maxGrade: 8
  prerequisiteIds: [triangle-area, powers-and-roots]

- id: similarity-and-area-ratios
  skill: geometry
  title: Similar Shapes and Area Ratios
  summary: Scale factors, similar triangles, triangles with a shared height
  minGrade: 7
  maxGrade: 8
  prerequisiteIds: [triangle-area, proportions, angles]

- id: coordinates
  skill: geometry
  title: Points on a Grid
  summary: Midpoints, lattice area, moving points
  minGrade: 5
  maxGrade: 8
  prerequisiteIds: [rectangle-area, negative-numbers]

- id: volume-and-surface-area
  skill: geometry
  title: Filling and Wrapping Solids
  summary: Boxes, prisms, cylinders, water levels
  minGrade: 5
  maxGrade: 8
  prerequisiteIds: [polycubes, rectangle-area]

- id: object-counting
  skill: counting
  title: Count Every One
  summary: Counting and sorting objects in a picture
  minGrade: 1
  maxGrade: 3
  prerequisiteIds: []

- id: systematic-enumeration
  skill: counting
  title: Make an Organized List
  summary: Listing in order, tree diagrams
  minGrade: 1
  maxGrade: 8
  prerequisiteIds: [object-counting]

- id: interval-counting
  skill: counting
  title: Posts and Gaps
  summary: Lines of people, cuts and pieces, counting a range
  minGrade: 1
  maxGrade: 7
  prerequisiteIds: [object-counting]

- id: shape-counting
  skill: counting
  title: Shapes Hiding in Shapes
  summary: Counting triangles and rectangles by size
  minGrade: 1
  maxGrade: 8
  prerequisiteIds: [systematic-enumeration, plane-shapes]

- id: multiplication-principle
  skill: counting
  title: Multiply Your Choices
  summary: Outfits, codes, colorings
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [systematic-enumeration, multiplication-and-division]

- id: digit-counting
  skill: counting
  title: Counting Numbers and Digits
  summary: Page numbers, palindromes, numbers that follow digit rules
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [systematic-enumeration, place-value]

- id: venn-diagrams
  skill: counting
  title: Overlapping Groups
  summary: Two and three sets, two-way tables
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [addition-and-subtraction]

- id: pair-counting
  skill: counting
  title: Handshakes and Matches
  summary: Pairs, tournaments, diagonals, counting twice
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [systematic-enumeration]

- id: casework
  skill: counting
  title: Split into Cases
  summary: Separate cases, or count the opposite and subtract
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [multiplication-principle]

- id: permutations
  skill: counting
  title: Lining Things Up
  summary: Permutations, neighbors, repeated letters, round tables
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [multiplication-principle]

- id: combinations
  skill: counting
  title: Choosing a Team
  summary: Selections where order does not matter
  minGrade: 6
  maxGrade: 8
  prerequisiteIds: [permutations, pair-counting]

- id: path-counting
  skill: counting
  title: Counting Routes
  summary: Adding routes at each corner, blocked streets
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [systematic-enumeration]

- id: stars-and-bars
  skill: counting
  title: Sharing Identical Things
  summary: Dividers, minimum shares
  minGrade: 7
  maxGrade: 8
  prerequisiteIds: [combinations]

- id: likelihood
  skill: probability
  title: Certain, Likely, Impossible
  summary: Comparing chances without calculating
  minGrade: 2
  maxGrade: 5
  prerequisiteIds: [object-counting]

- id: basic-probability
  skill: probability
  title: What Are the Chances?
  summary: Favorable outcomes over all equally likely outcomes
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [likelihood, fraction-comparison]

- id: outcome-tables
  skill: probability
  title: Two Dice, Two Spinners
  summary: Listing outcomes in a table or tree
  minGrade: 5
  maxGrade: 8
  prerequisiteIds: [basic-probability, systematic-enumeration]

- id: complement-probability
  skill: probability
  title: The Chance It Does Not Happen
  summary: Subtracting from 1, at least one
  minGrade: 5
  maxGrade: 8
  prerequisiteIds: [basic-probability, fraction-addition]

- id: multi-step-probability
  skill: probability
  title: One Thing After Another
  summary: Independent events, drawing without replacement
  minGrade: 6
  maxGrade: 8
  prerequisiteIds: [outcome-tables, fraction-multiplication]

- id: probability-by-counting
  skill: probability
  title: Count to Find the Chance
  summary: Random seatings, teams and walks
  minGrade: 7
  maxGrade: 8
  prerequisiteIds: [basic-probability, combinations, casework]

- id: area-probability
  skill: probability
  title: Chances on a Target
  summary: Probability as a share of length or area
  minGrade: 6
  maxGrade: 8
  prerequisiteIds: [basic-probability, shaded-regions]

- id: spatial-orientation
  skill: logic
  title: Left, Right and Mazes
  summary: Following directions, tracing ropes and routes
  minGrade: 1
  maxGrade: 5
  prerequisiteIds: []

- id: logical-elimination
  skill: logic
  title: Cross Out with Clues
  summary: Elimination, matching grids
  minGrade: 1
  maxGrade: 8
  prerequisiteIds: []

- id: ordering-constraints
  skill: logic
  title: Who Comes First?
  summary: Rankings and seatings from comparisons
  minGrade: 1
  maxGrade: 8
  prerequisiteIds: [logical-elimination, number-ordering]

- id: number-grids
  skill: logic
  title: Magic Squares and Number Puzzles
  summary: Equal line sums, number walls, row and column rules
  minGrade: 1
  maxGrade: 8
  prerequisiteIds: [unknown-values, logical-elimination]

- id: cryptarithms
  skill: logic
  title: Letters Hiding Digits
  summary: Cryptarithms, reversed digits, digit sums
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [place-value, logical-elimination]

- id: truth-values
  skill: logic
  title: Truth or Lie?
  summary: Testing an assumption, if-then statements
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [logical-elimination]

- id: pigeonhole-principle
  skill: logic
  title: The Unluckiest Pick
  summary: Pigeonhole principle, how many to be sure
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [logical-elimination]

- id: extremal-values
  skill: logic
  title: Most and Least Possible
  summary: Finding a bound and an example that reaches it
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [systematic-enumeration]

- id: graph-theory
  skill: logic
  title: Dots and Connections
  summary: Shortest routes, one-stroke drawings, map coloring
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [spatial-orientation]

- id: invariants-and-games
  skill: logic
  title: What Never Changes?
  summary: Parity and coloring arguments, winning strategies
  minGrade: 5
  maxGrade: 8
  prerequisiteIds: [parity, inverse-operations]

- id: repeating-patterns
  skill: patterns
  title: Patterns That Repeat
  summary: What comes next, a faraway item in a cycle
  minGrade: 1
  maxGrade: 6
  prerequisiteIds: []

- id: number-patterns
  skill: patterns
  title: Find the Rule
  summary: Skip counting, input-output machines, codes
  minGrade: 1
  maxGrade: 6
  prerequisiteIds: [addition-and-subtraction]

- id: figurate-sequences
  skill: patterns
  title: Growing Pictures
  summary: Matchstick and tile patterns, triangular and square numbers
  minGrade: 1
  maxGrade: 8
  prerequisiteIds: [number-patterns]

- id: calendars
  skill: patterns
  title: Calendar Puzzles
  summary: Weekdays, dates, calendar grids
  minGrade: 2
  maxGrade: 8
  prerequisiteIds: [repeating-patterns]

- id: charts-and-graphs
  skill: patterns
  title: Reading Charts and Graphs
  summary: Tables, bar graphs, trends, distance-time graphs
  minGrade: 2
  maxGrade: 8
  prerequisiteIds: [number-ordering]

- id: arithmetic-sequences
  skill: patterns
  title: Equal Steps
  summary: A faraway term, the number of terms
  minGrade: 3
  maxGrade: 8
  prerequisiteIds: [number-patterns, interval-counting]

- id: sequence-sums
  skill: patterns
  title: Adding a Long List
  summary: Pairing ends, consecutive numbers, alternating sums
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [arithmetic-sequences, arithmetic-properties]

- id: number-tables
  skill: patterns
  title: Numbers in Rows and Spirals
  summary: Locating a number in a table, triangle or spiral
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [arithmetic-sequences, remainders]

- id: recursive-sequences
  skill: patterns
  title: Each Step Builds the Next
  summary: Doubling, Fibonacci-style rules, counting from smaller cases
  minGrade: 4
  maxGrade: 8
  prerequisiteIds: [number-patterns, multiplication-and-division]

- id: last-digit-cycles
  skill: patterns
  title: Last-Digit Cycles
  summary: Final digits of large products and powers
  minGrade: 5
  maxGrade: 8
  prerequisiteIds: [repeating-patterns, remainders, powers-and-roots]

- id: telescoping
  skill: patterns
  title: Chains That Cancel
  summary: Long sums and products that collapse
  minGrade: 6
  maxGrade: 8
  prerequisiteIds: [fraction-multiplication, fraction-addition]
