body: |
  On one street, 7 children have a cat and 6 have a dog. That need not be 13 children, because some may have both. This **Venn diagram** has 2 in the **overlap**, so there are $7 + 6 - 2 = 11$ pet owners.

  ### Why subtract the overlap?

  Count the cat circle, then the dog circle. The children in the middle get counted **twice**, so take one count away.

  This also works backward. If the circles add up to 13 but hold only 11 children, the extra 2 must be the overlap. If you add up the ages in each circle, the ages in the overlap are counted twice too.

  ### Give each region a number

  Two circles make four **regions**: only cat, both, only dog, and neither. Everyone is in exactly one region. Fill in one that you know, then subtract to find the next.

  Here $7 - 2 = 5$ have only a cat and $6 - 2 = 4$ have only a dog. So 9 have **exactly one** of the two.

  ### The same regions in a table

  When things are sorted two ways, such as big or small and red or blue, use a **two-way table**. Its four cells are the four regions, and each row and column adds up to its total.

  ### Three circles

  Work from the center outward, using a letter for a region that you do not know.

  Often you cannot fill every region, and you do not need to. Add the given totals and ask **how many times** each region was counted. Adding three whole circles counts the outer parts once, the parts in exactly two circles twice, and the center three times.
figure:
  type: venn
  altText: Two overlapping circles. Five children have only a cat, two have both, and four have only a dog.
  sets: ['Cat: 7', 'Dog: 6']
  regions:
    A: [{object: girl-medium}, {object: boy-light}, {object: child-dark}, {object: girl-light}, {object: boy-medium}]
    AB: [{object: girl-dark}, {object: child-light}]
    B: [{object: boy-dark}, {object: girl-light}, {object: child-medium}, {object: girl-medium}]
widget:
  type: venn
  labels: [Swim, Skate]
  a: 10
  b: 8
  both: 1
  challenge:
    prompt: Ten children swim and 8 skate, but together they are only 13 different children. Change the overlap until that is true.
    success: The groups add up to $10 + 8 = 18$, which is 5 too many. Those 5 are the children who do both.
    union: 13
recognitionCues:
  - One person or thing can belong to two or three groups at once.
  - The problem says “both,” “neither,” “only” or “exactly one.”
  - The groups add up to more than the total.
commonMistakes:
  - Writing a whole group's total in its “only” region.
  - Forgetting those who are outside every circle.
  - Mixing up “at least one,” which includes the overlap, with “exactly one,” which does not.
examples:
  - gradeBand: 3-5
    stem: A tray holds 20 cupcakes. Twelve have sprinkles, 9 have a cherry, and 3 have neither. How many have a cherry but no sprinkles?
    steps:
      - text: A cupcake can have both toppings, so draw overlapping circles. The 3 plain ones go outside, which leaves $20 - 3 = 17$ inside.
        figure:
          type: venn
          altText: Circles for 12 with sprinkles and 9 with a cherry. Three are outside, and the cherry-only region is unknown.
          sets: &toppings ['Sprinkles: 12', 'Cherry: 9']
          regions: {B: '?', outside: 3}
      - text: The two circles add up to $12 + 9 = 21$. How many cupcakes have both toppings?
        checkpoint:
          options:
            - {text: '1', feedback: 'Compare 21 with the 17 inside the circles, not with all 20.'}
            - {text: '2', feedback: 'A cupcake with both adds just one extra count, so do not halve the extra.'}
            - {text: '4', correct: true, feedback: The extra $21 - 17 = 4$ were counted twice.}
      - text: Four of the 9 cherry cupcakes also have sprinkles. The other $9 - 4 = 5$ have a cherry but no sprinkles.
        figure:
          type: venn
          altText: Eight have only sprinkles, 4 have both, 5 have only a cherry and 3 have neither.
          sets: *toppings
          regions: {A: 8, AB: 4, B: 5, outside: 3}
          shaded: [B]
  - gradeBand: 3-5
    stem: On a hike, Ravi spots 13 kinds of birds and Mei spots 9. Six of Ravi's kinds are not on Mei's list. How many kinds were spotted by exactly one of the two?
    steps:
      - text: Draw a circle for each list. “Exactly one” means the two outer regions, and Ravi's outer region holds 6.
        figure:
          type: venn
          altText: Circles for Ravi's 13 kinds and Mei's 9, with the outer regions shaded. Six are only Ravi's.
          sets: &birdLists ['Ravi: 13', 'Mei: 9']
          regions: {A: 6, B: '?'}
          shaded: [A, B]
      - text: The overlap links his circle to hers. How many kinds did both of them spot?
        checkpoint:
          options:
            - {text: '3', feedback: 'The 6 are part of Ravi''s 13, not part of Mei''s 9.'}
            - {text: '7', correct: true, feedback: The rest of Ravi's circle is $13 - 6 = 7$.}
      - text: Those 7 are in Mei's circle too, so $9 - 7 = 2$ kinds are hers alone.
        figure:
          type: venn
          altText: Six kinds are only Ravi's, 7 are shared and 2 are only Mei's.
          sets: *birdLists
          regions: {A: 6, AB: 7, B: 2}
          shaded: [A, B]
      - text: So $6 + 2 = 8$ kinds were spotted by exactly one of them.
  - gradeBand: 6-8
    stem: A ferry carries 36 adults and 24 children, and 26 of these passengers have a bike. There are three times as many adults without a bike as children with one. How many children have no bike?
    steps:
      - text: The passengers are sorted two ways, so make a two-way table. No cell is known yet. Let $x$ be the number of children with a bike.
        figure:
          type: table
          altText: A table of 36 adults and 24 children. Of the 26 with a bike, x are children and 26 minus x are adults.
          header: both
          rows:
            - ['', Bike, No bike, Total]
            - [Adult, 26 − x, {text: '?', fill: yellow}, 36]
            - [Child, x, '', 24]
            - [Total, 26, 34, 60]
      - text: Then $26 - x$ adults have a bike. How many of the 36 adults do not?
        checkpoint:
          options:
            - {text: $10 + x$, correct: true, feedback: 'The adult row totals 36, and $36 - (26 - x) = 10 + x$.'}
            - {text: $10 - x$, feedback: 'Subtracting $26 - x$ takes away 26 and gives back $x$.'}
            - {text: $10$, feedback: That would give all 26 bikes to adults.}
      - text: There are three times as many of these adults as children with a bike. So $3x = 10 + x$, which gives $2x = 10$ and $x = 5$.
      - text: The other $24 - 5 = 19$ children have no bike.
        figure:
          type: table
          altText: Twenty-one adults have a bike and 15 do not. Five children have a bike and 19 do not.
          header: both
          rows:
            - ['', Bike, No bike, Total]
            - [Adult, 21, 15, 36]
            - [Child, 5, {text: 19, fill: yellow}, 24]
            - [Total, 26, 34, 60]
  - gradeBand: 6-8
    stem: Of 33 scouts, 3 stay in camp. The rest each climb at least one of three peaks, signing the logbook once on every peak they climb. The books gain 19, 16 and 13 names, and 4 scouts sign all three. How many scouts climb exactly one peak?
    steps:
      - text: There are too few clues to fill every region. Instead, mark how many times a scout in each region signs.
        figure:
          type: venn
          altText: Three circles. Scouts in the outer regions sign once, those in two circles sign twice, and those in the center sign three times.
          sets: &logbooks [19 names, 16 names, 13 names]
          regions: &signatureCounts {A: ×1, B: ×1, C: ×1, AB: ×2, AC: ×2, BC: ×2, ABC: ×3}
      - text: The books gain $19 + 16 + 13 = 48$ names from 30 climbers. After one name for each climber, $48 - 30 = 18$ are extra.
      - text: How many of the extra names come from the 4 scouts in the center?
        checkpoint:
          options:
            - {text: '4', feedback: 'Each of them signs three times, so each has more than one extra.'}
            - {text: '8', correct: true, feedback: Each signs 2 more times after the first.}
            - {text: '12', feedback: One name from each scout is already among the 30.}
      - text: The other $18 - 8 = 10$ extras come one each from scouts who sign twice. So 10 scouts climb exactly two peaks.
        figure:
          type: venn
          altText: The three regions that lie in exactly two circles are shaded.
          sets: *logbooks
          regions: *signatureCounts
          shaded: [AB, AC, BC]
      - text: That leaves $30 - 10 - 4 = 16$ scouts who climb exactly one peak.
