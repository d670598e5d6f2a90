body: |
  When you cannot see the right answer, **cross out** the wrong ones. Ana, Ben and Cy own a cat, a dog and a fish, one each. Ana's pet has no fur, and Ben's does not bark. That leaves the fish for Ana, then the cat for Ben, then the dog for Cy.

  ### Why the last one must be right

  The answer is somewhere on your list, and a true clue never crosses it out. So list **every** choice first. Use the surest clue, then read the others again. They may say more now.

  ### Matching in a grid

  Each row and each column gets one match. After a match, cross out the rest of its row and column.

  If two people are down to the **same two choices**, they use up both. Cross those out for everyone else.

  ### Stuck? Try one

  Find a spot with few choices. Suppose one is right, and follow what it forces. If a clue breaks, you have a **contradiction**, and that choice is out.

  Some puzzles list guesses and tell how many parts of each are right. Compare two guesses part by part. Where they agree, both are right or both are wrong. Where they differ, at most one is right.

  ### "I don't know" is a clue

  Suppose a number is 12, 15 or 25. Jo is told only its first digit and cannot name it. Then it is not 25, or she would have known. Cross out every case in which the speaker **would know**. The next speaker uses the shorter list.
figure:
  type: table
  header: both
  altText: A grid of three children and three pets. Stars match Ana with the fish, Ben with the cat and Cy with the dog. Every other box is crossed out.
  rows:
    - ['', {object: cat-face}, {object: dog-face}, {object: tropical-fish}]
    - [Ana, &out {shape: cross, rotate: 45, fill: gray}, *out, &match {shape: star, shapeFill: yellow, fill: cream}]
    - [Ben, *match, *out, *out]
    - [Cy, *out, *match, *out]
widget:
  type: arrangement
  items: [Zoe, Leo, Raj, Mia]
  slots: [Drum, Flute, Harp, Tuba]
  clues:
    - {text: Zoe does not play the drum., rule: notAt, item: Zoe, positions: [1]}
    - {text: Raj plays neither the drum nor the harp., rule: notAt, item: Raj, positions: [1, 3]}
    - {text: Mia plays the flute or the harp., rule: at, item: Mia, positions: [2, 3]}
    - {text: The tuba player is not Raj., rule: notAt, item: Raj, positions: [4]}
  challenge:
    prompt: Give each child an instrument. Start with the child who has only one choice.
    success: No clue names Leo. The drum was crossed out for everyone else, so it had to be his.
    complete: true
recognitionCues:
  - There is a short list of choices, and the clues say what the answer is not.
  - Each person gets exactly one thing, and no two get the same.
  - A table shows guesses and how many of them were right.
  - Someone in the story says, "I cannot tell."
commonMistakes:
  - Stopping at a choice that fits one clue. It must fit them all.
  - Making a match and forgetting to cross it out for everyone else.
  - Treating "could be" as "must be" before the other choices are gone.
beginnerBody: |
  Which snack is Kim's? Use one clue at a time. **Cross out** what does not fit.

  Clue 1: It is a fruit. Cross out the cookie and the cheese.

  Clue 2: It is **not** round. Cross out the orange.

  Just one snack is left. Kim has the banana!
beginnerFigure:
  type: scene
  altText: Four snacks. Clue 1 crosses out the cookie and the cheese. Clue 2 crosses out the orange. The banana is left for Kim.
  rows:
    - - {object: cookie, crossed: true, caption: Clue 1}
      - {object: tangerine, crossed: true, caption: Clue 2}
      - {object: banana, caption: Kim}
      - {object: cheese-wedge, crossed: true, caption: Clue 1}
beginnerWidget:
  type: arrangement
  items: [Dog, Cat, Pig]
  slots: [Ball, Kite, Drum]
  clues:
    - {text: Cat does not have the ball., rule: notAt, item: Cat, positions: [1]}
    - {text: Cat does not have the kite., rule: notAt, item: Cat, positions: [2]}
    - {text: Dog does not have the ball., rule: notAt, item: Dog, positions: [1]}
  challenge:
    prompt: Give each pal the right toy.
    success: Only the drum was left for Cat. Then only the kite was left for Dog.
    complete: true
beginnerRecognitionCues:
  - You get clues and must find the one that fits.
  - Each kid gets one thing. You must find who has what.
beginnerCommonMistakes:
  - Do not miss the little word **not**.
  - Do not stop after one clue. Check them all.
examples:
  - gradeBand: 1-2
    stem: Fox, Bear and Frog each take a different ride. Fox's ride has wheels. Bear does not take the bike or the boat. Who takes the bike?
    figure:
      type: table
      header: both
      altText: An empty grid with rows for Fox, Bear and Frog, and columns for a bus, a bike and a boat.
      rows:
        - &rides ['', {object: bus}, {object: bicycle}, {object: sailboat}]
        - [{object: fox}, '', '', '']
        - [{object: bear}, '', '', '']
        - [{object: frog}, '', '', '']
    steps:
      - text: Cross out what cannot be. A boat has no wheels, so it is not for Fox. Bear has no bike and no boat.
        figure:
          type: table
          header: both
          altText: The boat is crossed out for Fox. The bike and the boat are crossed out for Bear.
          rows:
            - *rides
            - [{object: fox}, '', '', *out]
            - [{object: bear}, '', *out, *out]
            - [{object: frog}, '', '', '']
      - text: Who has just one ride left?
        checkpoint:
          options:
            - {text: Fox, feedback: Fox still has two empty boxes. The bus and the bike both have wheels.}
            - {text: Bear, correct: true, feedback: Only the bus is left for Bear.}
            - {text: Frog, feedback: Nothing is crossed out for Frog yet.}
      - text: Bear takes the bus, so Fox cannot. Only the bike is left for Fox. **Fox** takes the bike.
        figure:
          type: table
          header: both
          altText: Stars match Fox with the bike, Bear with the bus and Frog with the boat.
          rows:
            - *rides
            - [{object: fox}, *out, *match, *out]
            - [{object: bear}, *match, *out, *out]
            - [{object: frog}, *out, *out, *match]
  - gradeBand: 1-2
    stem: Meg picks one of these stickers. She tells Sam just its **shape**. Sam says, "Now I know which one!" Which one did she pick?
    figure:
      type: scene
      altText: A blue star, a white circle, a white star, a blue heart and a blue circle.
      rows: [[blue star, white circle, white star, blue heart, blue circle]]
    steps:
      - text: Try each shape. What if Meg said "star"?
        checkpoint:
          options:
            - {text: Sam would know, feedback: There are two stars. It could be the blue one or the white one.}
            - {text: Sam would have to guess, correct: true, feedback: It could be the blue star or the white star.}
      - text: But Sam does know. So cross out the stars. There are two circles, so cross them out too.
        figure:
          type: scene
          altText: Both stars and both circles are crossed out. The heart is left.
          rows:
            - - {shape: star, fill: blue, crossed: true}
              - {shape: circle, fill: white, crossed: true}
              - {shape: star, fill: white, crossed: true}
              - blue heart
              - {shape: circle, fill: blue, crossed: true}
      - text: Just one sticker is left. Meg picked the **heart**.
  - gradeBand: 3-5
    stem: Ira, Jo, Kit and Lou hang their coats on hooks 14, 17, 22 and 25, one each. Ira's and Jo's numbers add up to 39. Kit's number is odd, and it is less than Jo's. Which hook is Lou's?
    steps:
      - text: Kit has the fewest choices, so start there. An odd number must be 17 or 25.
        figure:
          type: table
          header: both
          altText: A grid of four children and four hooks. Hooks 14 and 22 are crossed out for Kit.
          rows:
            - &hooks ['', 14, 17, 22, 25]
            - [Ira, '', '', '', '']
            - [Jo, '', '', '', '']
            - [Kit, *out, '', *out, '']
            - [Lou, '', '', '', '']
      - text: Try 25. Then Jo would need a number above 25, and there is none. So Kit has 17, and nobody else can.
        figure:
          type: table
          header: both
          altText: A star matches Kit with 17. The rest of that row and column are crossed out.
          rows:
            - *hooks
            - [Ira, '', *out, '', '']
            - [Jo, '', *out, '', '']
            - [Kit, *out, *match, *out, *out]
            - [Lou, '', *out, '', '']
      - text: Which two hooks do Ira and Jo use?
        checkpoint:
          options:
            - {text: 17 and 22, feedback: 'They add up to 39, but Kit already has 17.'}
            - {text: 14 and 22, feedback: 'Both are free, but $14 + 22 = 36$.'}
            - {text: 14 and 25, correct: true, feedback: 'Both are free, and $14 + 25 = 39$.'}
      - text: You do not need to know who has which. Together they use up both, so cross out 14 and 25 for Lou. Lou's hook is **22**.
        figure:
          type: table
          header: both
          altText: Ira and Jo have only 14 and 25 open. A star matches Lou with 22.
          rows:
            - *hooks
            - [Ira, '', *out, *out, '']
            - [Jo, '', *out, *out, '']
            - [Kit, *out, *match, *out, *out]
            - [Lou, *out, *out, *match, *out]
  - gradeBand: 3-5
    stem: A toy safe has dials A, B and C. Each dial can show 1, 2 or 3. After every try, the safe tells how many dials are right. Which setting opens it?
    figure:
      type: grid
      altText: Four tries. 1, 1, 2 has one dial right. 1, 3, 2 has two. 3, 3, 2 has one. 2, 2, 3 has none.
      rows: ['112', '132', '332', '223']
      top: &dials [A, B, C]
      right: &scores [1 right, 2 right, 1 right, 0 right]
    steps:
      - text: Compare tries that are almost the same. From the first to the second, only dial B changes, and the score goes up. So B is 3.
        figure:
          type: grid
          altText: The 3 on dial B is highlighted in the second and third tries.
          rows: ['112', '1b2', '3b2', '223']
          legend: &rightDials {a: {text: 1, fill: yellow}, b: {text: 3, fill: yellow}}
          top: *dials
          right: *scores
      - text: From the second try to the third, only dial A changes, and the score goes **down**. What is A?
        checkpoint:
          options:
            - {text: '1', correct: true, feedback: Turning it away from 1 lost a point.}
            - {text: '2', feedback: 'Then A would be wrong in both tries, and the score would stay the same.'}
            - {text: '3', feedback: Then turning it to 3 would make the score go up.}
      - text: Dials A and B explain both points of the second try, so cross out 2 for C. The last try has nothing right, so cross out 3 too.
        figure:
          type: grid
          altText: Every 1 on dial A and every 3 on dial B is highlighted. They explain all the scores, so nothing on dial C is right.
          rows: ['a12', 'ab2', '3b2', '223']
          legend: *rightDials
          top: *dials
          right: *scores
      - text: Only 1 is left for C. The setting is **1, 3, 1**.
  - gradeBand: 6-8
    stem: After practice, five friends each grab somebody else's water bottle, and no two of them simply trade. Ali takes Bea's, and Cam takes Dee's. Eve does not take Cam's. Whose bottle does Bea take?
    figure:
      type: graph
      altText: Five friends. An arrow leads from Ali to Bea, and another from Cam to Dee.
      directed: true
      nodes: &friends {Ali: [0, 2], Bea: [1.6, 3.1], Cam: [3.2, 2], Dee: [2.6, 0.2], Eve: [0.6, 0.2]}
      edges: [[Ali, Bea], [Cam, Dee]]
    steps:
      - text: Shorten Bea's list first. Dee's bottle is taken, and taking Ali's would be a trade. That leaves Cam's or Eve's.
      - text: No clue decides, so suppose Bea takes Eve's. Who is then left to take Cam's bottle?
        figure:
          type: graph
          altText: A dashed arrow from Bea to Eve is added as a trial.
          directed: true
          nodes: *friends
          edges: [[Ali, Bea], [Cam, Dee], {from: Bea, to: Eve, dashed: true, text: '?'}]
        checkpoint:
          options:
            - {text: Dee or Eve, feedback: 'Both still need a bottle, but a clue crosses out Cam''s for Eve.'}
            - {text: Only Dee, correct: true, feedback: 'Ali, Bea and Cam have bottles, and Eve may not take it.'}
      - text: Then Cam and Dee would have traded. That is a contradiction, so cross out Eve's bottle for Bea.
      - text: Bea takes **Cam's** bottle. Then Dee takes Eve's and Eve takes Ali's, and every clue holds in one loop of five.
        figure:
          type: graph
          altText: The arrows form one loop from Ali to Bea, Cam, Dee, Eve and back to Ali.
          directed: true
          nodes: *friends
          edges: [[Ali, Bea], {from: Bea, to: Cam, highlight: true}, [Cam, Dee], [Dee, Eve], [Eve, Ali]]
  - gradeBand: 6-8
    stem: |
      Two dice are rolled behind a screen. Everyone knows that Pru is told only their product and Dan only their difference. Both reason perfectly.

      - Pru: "I cannot name the two numbers."
      - Dan: "Even after hearing that, I cannot."

      Which number must be on one of the dice?
    steps:
      - text: A product such as 10 would give away 2 and 5. Pru does not know, so her product can be made in two ways. Only 4, 6 and 12 can.
        figure:
          type: table
          altText: Six rolls. Product 4 is 1 and 4, or 2 and 2. Product 6 is 1 and 6, or 2 and 3. Product 12 is 2 and 6, or 3 and 4. Their differences are 3, 0, 5, 1, 4 and 1.
          rows:
            - &rollHeader [Dice, Product, Difference]
            - [1 and 4, 4, 3]
            - [2 and 2, 4, 0]
            - [1 and 6, 6, 5]
            - [2 and 3, 6, 1]
            - [2 and 6, 12, 4]
            - [3 and 4, 12, 1]
      - text: Dan works out this same list and still does not know. Which rolls can you cross out?
        checkpoint:
          options:
            - {text: None of them, feedback: 'Not knowing is a clue. With a difference of 3, he would have named 1 and 4.'}
            - {text: The two with difference 1, feedback: Those are the only two that he could not tell apart. They stay.}
            - {text: All but those with difference 1, correct: true, feedback: 'Each other difference appears once, so he would have known.'}
      - text: The roll is 2 and 3, or else 3 and 4. Either way, one die shows **3**.
        figure:
          type: table
          altText: Two rolls are left, 2 and 3, and 3 and 4. Both have difference 1.
          rows:
            - *rollHeader
            - [{text: 2 and 3, fill: yellow}, 6, 1]
            - [{text: 3 and 4, fill: yellow}, 12, 1]
