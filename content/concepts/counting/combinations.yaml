body: |
  Pick a team of three from A, B, C and D. Picking one at a time gives $4 \times 3 \times 2 = 24$ lists, but each team shows up in 6 different orders. So there are only $24 \div 6 = 4$ teams, or **combinations**.

  ### Why you divide

  Every team is listed the same number of times, once for each order of its members. So count the lists, then divide by the number of orders of one team. For 3 people out of 7, we say “7 **choose** 3” and write

  $$\binom{7}{3} = \frac{7 \times 6 \times 5}{3 \times 2 \times 1} = 35.$$

  ### Choose who stays out

  Picking 8 players from 10 is the same as picking the 2 who sit out. Use whichever group is smaller.

  $$\binom{10}{8} = \binom{10}{2} = 45$$

  ### Teams with rules

  - If someone **must be in**, choose only the rest. Of those 35 teams, $\binom{6}{2} = 15$ include Ana.
  - With **two groups**, choose from each and multiply. Taking 2 of 3 cats and 1 of 4 dogs gives $3 \times 4 = 12$ teams.
  - For **at least**, add the cases that work, or subtract the bad teams from all teams.

  ### Teams in disguise

  The members might be points, days or positions in a row. If the order is **automatic**, choosing is all there is to do. Any three different digits from 1 to 9 make exactly one number whose digits rise, such as 258. So there are $\binom{9}{3} = 84$ such numbers.

  Always check that each choice gives one result. If two choices give the same result, subtract the repeats.
figure:
  type: table
  altText: Twenty-four ordered lists in four columns. Each column holds the six orders of one team, ABC, ABD, ACD or BCD.
  rows:
    - [Team 1, Team 2, Team 3, Team 4]
    - [{text: ABC, fill: yellow}, {text: ABD, fill: yellow}, {text: ACD, fill: yellow}, {text: BCD, fill: yellow}]
    - [ACB, ADB, ADC, BDC]
    - [BAC, BAD, CAD, CBD]
    - [BCA, BDA, CDA, CDB]
    - [CAB, DAB, DAC, DBC]
    - [CBA, DBA, DCA, DCB]
widget:
  type: organizedList
  cards: ABCDE
  size: 4
  kind: teams
  challenge:
    prompt: Find every team of four from these five players. Each time, notice who is left out.
    success: Each team leaves out a different player. Choosing 4 to play is the same as choosing 1 to sit out, so there are 5 teams.
    found: 5
recognitionCues:
  - You pick a group, a set or a handful, and nobody gets a special role.
  - Swapping two of your picks gives the same result.
  - The things you pick put themselves in order, by size, age or date.
  - You decide which positions are lit, flipped or correct.
commonMistakes:
  - Forgetting to divide, which counts each team once for every order.
  - Dividing by the size of the team. Three members have 6 orders, not 3.
  - Handling “at least one” by picking that one first and the rest freely. This counts some teams several times.
examples:
  - gradeBand: 6-8
    stem: A band knows 6 fast songs and 4 slow ones. It will record five of them, with more fast songs than slow ones but at least one slow song. How many different sets of songs could it record?
    steps:
      - text: A set has no order, so this is choosing. First settle how many come from each group. It is 3 fast and 2 slow, or 4 fast and 1 slow.
      - text: In how many ways can the band choose 3 of its 6 fast songs?
        checkpoint:
          options:
            - {text: '20', correct: true, feedback: 'That is $\frac{6 \times 5 \times 4}{3 \times 2 \times 1} = 20$.'}
            - {text: '40', feedback: 'Three songs have 6 orders, so divide 120 by 6, not by 3.'}
            - {text: '120', feedback: That counts the same three songs again in every order.}
      - text: Each of those goes with any of the $\binom{4}{2} = 6$ pairs of slow songs, giving $20 \times 6 = 120$ sets.
      - text: Choosing 4 fast songs means leaving out 2, in $\binom{6}{2} = 15$ ways. With one of the 4 slow songs, that gives $15 \times 4 = 60$ sets.
        figure:
          type: table
          altText: Three fast and two slow songs give 120 sets. Four fast and one slow give 60.
          rows:
            - [Fast, Slow, Sets]
            - [3 of 6, 2 of 4, 20 × 6 = 120]
            - [4 of 6, 1 of 4, 15 × 4 = 60]
      - text: The band could record $120 + 60 = 180$ different sets.
  - gradeBand: 6-8
    stem: Eight nails form a letter T. Tariq stretches a rubber band around three of them to make the corners of a triangle. How many different sets of three nails could he use?
    figure:
      type: geometry
      altText: Five nails in a level row, and three more straight below the middle one.
      points: &nailPoints {a: [0, 3], b: [1, 3], c: [2, 3], d: [3, 3], e: [4, 3], f: [2, 2], g: [2, 1], h: [2, 0]}
      shapes:
        - &nailBoard {rect: [-1, -0.5, 6, 4], round: 0.2, fill: light, color: none}
        - &nails {dots: a b c d e f g h}
    steps:
      - text: Three nails make one triangle in whatever order he picks them, unless they lie on a line. Call such a set **flat**. Start with all $\binom{8}{3} = 56$ sets, and remove the flat ones.
        figure:
          type: geometry
          altText: One triangle joins two nails of the top bar to a nail of the stem.
          points: *nailPoints
          shapes:
            - *nailBoard
            - {polygon: a d h, fill: cream, color: orange}
            - *nails
      - text: The top bar has 5 nails, so it holds $\binom{5}{3} = 10$ flat sets.
      - text: How many flat sets lie along the upright line?
        checkpoint:
          options:
            - {text: '1', feedback: The middle nail of the top bar is on this line too.}
            - {text: '2', feedback: Three nails on a line are flat even when they are not neighbors.}
            - {text: '4', correct: true, feedback: 'The line has 4 nails, and any one of them can be left out.'}
      - text: No slanted line passes through three nails. Tariq could use $56 - 10 - 4 = 42$ sets.
        figure:
          type: geometry
          altText: The level line has 10 flat sets and the upright line has 4.
          points: *nailPoints
          shapes:
            - *nailBoard
            - {line: a e, color: orange}
            - {line: c h, color: blue}
            - *nails
            - {text: 10 flat sets, at: [0.6, 2.85], side: s, color: orange}
            - {text: 4 flat sets, at: [2.1, 0.5], side: e, color: blue}
  - gradeBand: 6-8
    stem: Mirela has seven candles, all of different heights. She stands five in a row so that the heights rise to the middle candle and then fall. How many different rows can she make, including this one?
    figure:
      type: geometry
      altText: Five candles with heights 2, 5, 7, 4 and 3.
      shapes:
        - {rect: [0, 0, 1.4, 2], fill: light, label: 2}
        - {rect: [2.4, 0, 1.4, 5], fill: light, label: 5}
        - {rect: [4.8, 0, 1.4, 7], fill: light, label: 7}
        - {rect: [7.2, 0, 1.4, 4], fill: light, label: 4}
        - {rect: [9.6, 0, 1.4, 3], fill: light, label: 3}
        - {ellipse: [0.7, 2.6], rx: 0.25, ry: 0.45, fill: yellow, color: orange}
        - {ellipse: [3.1, 5.6], rx: 0.25, ry: 0.45, fill: yellow, color: orange}
        - {ellipse: [5.5, 7.6], rx: 0.25, ry: 0.45, fill: yellow, color: orange}
        - {ellipse: [7.9, 4.6], rx: 0.25, ry: 0.45, fill: yellow, color: orange}
        - {ellipse: [10.3, 3.6], rx: 0.25, ry: 0.45, fill: yellow, color: orange}
        - {line: [[-1, 0], [12, 0]]}
    steps:
      - text: This looks like lining up, but the heights do most of the ordering. First choose which five candles to use, in $\binom{7}{5} = \binom{7}{2} = 21$ ways.
      - text: The tallest of the five must be in the middle. In how many ways can the other four be placed?
        checkpoint:
          options:
            - {text: '3', feedback: 'Four candles split into two pairs in 3 ways, but either pair can go on the left.'}
            - {text: '6', correct: true, feedback: Just choose which 2 of the 4 go on the left.}
            - {text: '24', feedback: Most of those orders break the rule. Each side has only one allowed order.}
      - text: Nothing else is left to decide. The left pair must rise, and the remaining pair must fall.
      - text: Mirela can make $21 \times 6 = 126$ rows.
  - gradeBand: 6-8
    stem: A wand is a straight row of 4 black beads and 5 white beads. Turning a wand end for end does not make it a new wand. How many different wands are there?
    figure:
      type: scene
      altText: One wand of nine beads, and the same wand turned end for end.
      rows:
        - [{group: [2 black circle, white circle, black circle, 2 white circle, black circle, 2 white circle], in: string}]
        - [{group: [2 white circle, black circle, 2 white circle, black circle, white circle, 2 black circle], in: string, caption: The same wand}]
    steps:
      - text: Hold the wand still at first. A pattern is a choice of 4 positions for the black beads, so there are $\binom{9}{4} = 126$ patterns.
      - text: Most patterns pair up with their reverses, so we would like to halve. But a **symmetric** pattern reads the same from both ends, so it has no partner. Its black beads come in mirror pairs, around a white middle bead.
        figure:
          type: geometry
          altText: A symmetric wand. Arcs join its four mirror pairs of beads, and two of the pairs are black.
          shapes:
            - {arc: [0, 0], r: 1, from: 0, to: 180, color: gray, width: thin}
            - {arc: [0, 0], r: 2, from: 0, to: 180, color: orange}
            - {arc: [0, 0], r: 3, from: 0, to: 180, color: gray, width: thin}
            - {arc: [0, 0], r: 4, from: 0, to: 180, color: orange}
            - {line: [[-4.7, 0], [4.7, 0]], color: gray}
            - {circle: [-4, 0], r: 0.4, fill: black}
            - {circle: [-3, 0], r: 0.4, fill: white}
            - {circle: [-2, 0], r: 0.4, fill: black}
            - {circle: [-1, 0], r: 0.4, fill: white}
            - {circle: [0, 0], r: 0.4, fill: white}
            - {circle: [1, 0], r: 0.4, fill: white}
            - {circle: [2, 0], r: 0.4, fill: black}
            - {circle: [3, 0], r: 0.4, fill: white}
            - {circle: [4, 0], r: 0.4, fill: black}
      - text: How many patterns are symmetric?
        checkpoint:
          options:
            - {text: '6', correct: true, feedback: Choose 2 of the 4 mirror pairs to be black.}
            - {text: '12', feedback: The order in which you pick the two black pairs does not matter.}
            - {text: '36', feedback: The right half is not a separate choice. It copies the left half.}
      - text: The other $126 - 6 = 120$ patterns pair up into 60 wands. With the symmetric ones, there are $60 + 6 = 66$ wands.
