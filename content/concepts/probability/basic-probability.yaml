body: |
  A **probability** is the fraction of the equally likely results that give you what you want. This spinner has 8 equal parts, and 3 of them have a star. So the probability of a star is $\frac{3}{8}$.

  ### Why it is a fraction

  Something must happen, and that whole chance counts as 1. The 8 parts share it equally, so each gets $\frac{1}{8}$, and three parts get $\frac{3}{8}$.

  Each possible result is an **outcome**. The ones you want are **favorable**. When all outcomes are equally likely, the probability is:

  $$\frac{\text{favorable outcomes}}{\text{all outcomes}}$$

  Something impossible has probability 0. Something certain has probability 1.

  ### Ask what is being picked

  The spinner has two kinds of picture, yet a star's chance is not $\frac{1}{2}$. The parts are equally likely, and the kinds are not.

  Find what is chosen **at random**, meaning with equal chances. It may be a piece, a line, a person or a pair. Count those for the bottom of the fraction, leaving out any that are gone. Then count the favorable ones for the top.

  ### Go backward

  A probability is a share of the group. If $\frac{3}{8}$ of some beads are red, then $\frac{5}{8}$ are not. If 10 are not red, each eighth is 2 beads, and there are 16 in all.

  Counts are whole numbers. So a probability of $\frac{3}{8}$, in lowest terms, means that the total is a **multiple of 8**. With two probabilities, turn both into counts and compare them.
figure:
  type: spinner
  altText: A spinner with eight equal parts. Three show a star and five show a raindrop.
  sectors: [&star {object: star, fill: shade}, &droplet {object: droplet, fill: white}, *droplet, *star, *droplet, *star, *droplet, *droplet]
widget:
  type: marbleBag
  purple: 1
  yellow: 4
  green: 2
  show: probability
  challenge:
    prompt: Add purple marbles until the probability of purple is $\frac{2}{5}$.
    success: The 6 other marbles are $\frac{3}{5}$ of the bag. So each fifth is 2 marbles, and purple needs 4.
    probability: 2/5
recognitionCues:
  - One thing is chosen at random, and you can count the choices.
  - The question asks for a probability or a chance.
  - You are given a probability and asked how many there are.
commonMistakes:
  - Dividing by the unfavorable outcomes instead of by all of them.
  - Counting kinds of things when single things are picked.
  - Using the old total after something is added or taken away.
  - Reading $\frac{3}{8}$ as exactly 3 out of 8. It could be 6 out of 16.
examples:
  - gradeBand: 3-5
    stem: Mina makes the numbers 6 to 13 on her fridge, with one magnet for each digit. One magnet, chosen at random, falls off. What is the probability that it is a 1?
    figure:
      type: grid
      altText: Digit magnets make the numbers 6, 7, 8, 9, 10, 11, 12 and 13.
      rows: ['6__7__8__9_', '___________', '10_11_12_13']
    steps:
      - text: The random choice is one magnet, not one of the numbers. So the equally likely outcomes are the magnets.
      - text: How many outcomes are there?
        checkpoint:
          options:
            - {text: '8', feedback: 'There are 8 numbers, but four of them use two magnets.'}
            - {text: '10', feedback: 'There are ten digits from 0 to 9, but Mina skips some and repeats one. Count her magnets.'}
            - {text: '12', correct: true, feedback: 'Four numbers use one magnet and four use two: $4 + 8 = 12$.'}
      - text: Now count the favorable magnets. The numbers 10, 12 and 13 have one 1 each, and 11 has two. That makes $3 + 2 = 5$.
        figure:
          type: grid
          altText: Five of the twelve magnets show a 1 and are highlighted.
          rows: ['6__7__8__9_', '___________', 'a0_aa_a2_a3']
          legend: {a: {text: 1, fill: yellow}}
      - text: Five of the 12 magnets are 1s, so the probability is $\frac{5}{12}$.
  - gradeBand: 3-5
    stem: A basket holds berry muffins and plain muffins. A muffin picked at random is berry with probability $\frac{3}{8}$. There are 6 more plain muffins than berry muffins. How many muffins are in the basket?
    steps:
      - text: The probability is a share of the basket. Picture 8 equal groups of muffins. Then 3 groups are berry, and the other 5 are plain.
        figure:
          type: barModel
          altText: Berry muffins fill 3 equal boxes and plain muffins fill 5. The extra plain boxes hold 6 muffins.
          bars:
            - {name: Berry, parts: 3}
            - {name: Plain, parts: 5, braces: [{text: 6 more, from: 3, to: 5}]}
      - text: How many muffins are in one group?
        checkpoint:
          options:
            - {text: '3', correct: true, feedback: 'Plain has 2 extra groups, and $6 \div 2 = 3$.'}
            - {text: '6', feedback: 'The 6 extra muffins fill two groups, not one.'}
      - text: That gives $3 \times 3 = 9$ berry muffins and $5 \times 3 = 15$ plain ones. It fits, because $\frac{9}{9 + 15} = \frac{3}{8}$.
        figure:
          type: barModel
          altText: Each of the 8 boxes holds 3 muffins, for a total of 24.
          bars:
            - {name: Berry, parts: [{text: 3, count: 3}]}
            - {name: Plain, parts: [{text: 3, count: 5}], braces: [{text: 6 more, from: 3, to: 5}]}
          total: 24
      - text: The basket holds $9 + 15 = 24$ muffins.
  - gradeBand: 6-8
    stem: A glitch deletes one of the seven digits of this high score, chosen at random. What is the probability that the six-digit number left behind is a multiple of 3?
    figure:
      type: grid
      altText: The digits 5, 8, 1, 5, 6, 4 and 3.
      rows: ['5815643']
    steps:
      - text: 'The 7 positions are the equally likely outcomes. One rule can test them all: a number is a multiple of 3 when its digit sum is. These digits add up to 32.'
      - text: Which deleted digits leave a multiple of 3?
        checkpoint:
          options:
            - {text: 3 or 6, feedback: 'Those leave sums of 29 and 26. Test what remains, not what is deleted.'}
            - {text: 5 or 8, correct: true, feedback: They leave sums of 27 and 24.}
            - {text: 1 or 4, feedback: 'Adding them would work, but deleting them leaves 31 and 28.'}
      - text: Under each digit is the sum that it leaves. The 5 appears twice, and each position is its own outcome. So 3 positions are favorable.
        figure:
          type: grid
          altText: Under each digit is the sum left when it is deleted. The two 5s leave 27 and the 8 leaves 24, and these three are highlighted.
          rows: ['ab1a643']
          legend: {a: {text: 5, fill: yellow}, b: {text: 8, fill: yellow}}
          bottom: [27, 24, 31, 27, 26, 28, 29]
      - text: The probability is $\frac{3}{7}$.
  - gradeBand: 6-8
    stem: A camp has between 30 and 60 campers. One chosen at random can swim with probability $\frac{5}{6}$ and can juggle with probability $\frac{3}{8}$. At least how many campers can do both?
    steps:
      - text: Turn the probabilities into counts. Both $\frac{5}{6}$ and $\frac{3}{8}$ of the camp must be whole numbers of campers.
      - text: How many campers are there?
        checkpoint:
          options:
            - {text: '36', feedback: '$\frac{3}{8}$ of 36 is not a whole number.'}
            - {text: '40', feedback: '$\frac{5}{6}$ of 40 is not a whole number.'}
            - {text: '48', correct: true, feedback: It is the only multiple of both 6 and 8 in the range.}
      - text: So $\frac{5}{6} \times 48 = 40$ campers swim and $\frac{3}{8} \times 48 = 18$ juggle. To keep the overlap small, let all 8 who cannot swim be jugglers.
        figure:
          type: barModel
          altText: A bar of 48 campers. The 40 swimmers start at its left end and the 18 jugglers at its right end, so the two groups overlap.
          bars:
            - {name: Camp, parts: [{size: 48, text: 48}]}
            - {name: Swim, parts: [{size: 40, text: 40}]}
            - {name: Juggle, offset: 30, parts: [{size: 10, text: '?'}, {size: 8, text: 8}], braces: [{text: 18}]}
      - text: The other jugglers must be swimmers. At least $18 - 8 = 10$ campers can do both.
