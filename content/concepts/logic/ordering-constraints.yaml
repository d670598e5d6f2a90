body: |
  The fox is ahead of the owl, and the owl is ahead of the frog. Both clues name the owl, so they link into one **chain**. Now you know that the fox is ahead of the frog, though no clue said so.

  ### Start with the tightest clue

  Draw one slot for each place, and mark the front.

  - Fill exact places first.
  - "Right behind" glues two people into a **block** that moves as one.
  - Someone with only one possible neighbor must be at an **end**.
  - Flip a false clue. With no ties, if "Al beat Bo" is wrong, then Bo beat Al.

  Fit the others in one at a time. If two places could work, try both.

  ### Why chains decide places

  Whoever is ahead of you is also ahead of everyone behind you. So each person chained ahead of you takes away one front place, and each one behind takes away a back place. In a line of 6, with 2 surely ahead and 1 surely behind, you can be 3rd, 4th or 5th.

  A chain can never close into a **loop**, or you would be ahead of yourself.

  ### Gaps and circles

  When clues say how far apart people are, put one person at 0 on a number line and measure from there. "3 feet from Al" could be on either side of him, so try both.

  A circle has no first seat. **Fix one person** anywhere, then place the rest from that seat.
figure:
  type: geometry
  altText: Clue 1 shows the fox ahead of the owl. Clue 2 shows the owl ahead of the frog. The chain shows fox, owl, frog.
  shapes:
    - {rect: [1.4, -0.65, 1.2, 3.9], round: 0.3, fill: cream, color: none}
    - {text: Clue 1, at: [-1.5, 2.6]}
    - {object: fox, at: [0, 2.6], size: 1}
    - {line: [[0.6, 2.6], [1.35, 2.6]]}
    - {object: owl, at: [2, 2.6], size: 1}
    - {text: Clue 2, at: [-1.5, 1.4]}
    - {object: owl, at: [2, 1.4], size: 1}
    - {line: [[2.65, 1.4], [3.4, 1.4]]}
    - {object: frog, at: [4, 1.4], size: 1}
    - {line: [[-2.1, 0.7], [4.5, 0.7]], color: gray, width: thin}
    - {text: Chain, at: [-1.5, 0], color: orange}
    - {object: fox, at: [0, 0], size: 1}
    - {line: [[0.6, 0], [1.35, 0]], color: orange, width: thick}
    - {object: owl, at: [2, 0], size: 1}
    - {line: [[2.65, 0], [3.4, 0]], color: orange, width: thick}
    - {object: frog, at: [4, 0], size: 1}
    - {text: 1st, at: [0, -1]}
    - {text: 2nd, at: [2, -1]}
    - {text: 3rd, at: [4, -1]}
widget:
  type: arrangement
  items: [Eli, Ava, Dev, Cleo, Ben]
  slots: [1st, 2nd, 3rd, 4th, 5th]
  clues:
    - {text: Ava is right behind Dev., rule: justBefore, item: Dev, other: Ava}
    - {text: Cleo is somewhere ahead of Dev., rule: before, item: Cleo, other: Dev}
    - {text: Eli is somewhere behind Ava., rule: before, item: Ava, other: Eli}
    - {text: Ben is not next to Cleo., rule: notNextTo, item: Ben, other: Cleo}
    - {text: Ben is not last., rule: notAt, item: Ben, positions: [5]}
  challenge:
    prompt: Link the first three clues into a chain. Then find a place for Ben.
    success: The chain is Cleo, Dev, Ava, Eli. Ben could not stand by Cleo, split Dev and Ava, or go last. Only one gap was left for him.
    complete: true
recognitionCues:
  - Clues compare two things at a time, with words like taller, before or above.
  - People finish a race, stand in a line or sit around a table.
  - The problem asks who is in a place, or which places are still possible.
commonMistakes:
  - Reading "behind" as "right behind." Others may be in between.
  - Building the right line, then counting from the wrong end.
  - Putting two people in order when no chain of clues connects them.
beginnerBody: |
  The duck is ahead of the cat. The cat is ahead of the snail.

  The cat is in **both** clues. Start with the cat. The duck goes in front. The snail goes behind.

  Now you have one line. **Right behind** means that no one is in between.
beginnerFigure:
  type: scene
  altText: A duck is first at the finish flag, a cat is second and a snail is third.
  ground: true
  rows:
    - [chequered-flag, {object: duck, caption: First}, {object: cat, caption: Second}, {object: snail, caption: Third}]
beginnerWidget:
  type: arrangement
  items: [Fox, Hen, Pig]
  slots: [First, Second, Third]
  clues:
    - {text: Pig is ahead of Fox., rule: before, item: Pig, other: Fox}
    - {text: Pig is behind Hen., rule: before, item: Hen, other: Pig}
  challenge:
    prompt: Line up the pals so both clues are true.
    success: Pig has one pal ahead and one pal behind. So Pig is in the middle.
    complete: true
beginnerRecognitionCues:
  - Clues say who is ahead, taller or older.
  - You must find who is first, second or last.
beginnerCommonMistakes:
  - Find the front of the line before you count.
  - '**Behind** can be far back. **Right behind** is the very next spot.'
  - Can a pal sit by just one other pal? Then put it at an end.
examples:
  - gradeBand: 1-2
    stem: Four pals line up for the bus. The duck is right behind the pig. The cow is somewhere behind the duck. The rabbit is not first or last. Who is third?
    figure:
      type: scene
      altText: A bus with four empty spots behind it. A cow, a duck, a rabbit and a pig wait below.
      rows:
        - [bus, '?', '?', '?', '?']
        - [{group: [duck, rabbit, cow, pig], in: loop, columns: 2}]
    steps:
      - text: The duck is in two clues, so start there. The pig goes in front of it. The cow goes behind it.
        figure:
          type: scene
          altText: Behind the bus stand the pig, the duck and the cow. The rabbit waits below.
          rows:
            - [bus, pig, duck, cow]
            - [{group: [rabbit], in: loop}]
      - text: The rabbit is not first or last. Where can it squeeze in?
        checkpoint:
          options:
            - {text: Between the duck and the cow, correct: true, feedback: The cow is still somewhere behind the duck.}
            - {text: Between the pig and the duck, feedback: The duck is **right** behind the pig. No one fits there.}
      - text: 'Count from the bus: pig, duck, rabbit, cow. The **rabbit** is third.'
        figure:
          type: scene
          altText: Behind the bus, the pig is first, the duck second, the rabbit third and the cow fourth.
          rows:
            - [bus, {object: pig, caption: 1st}, {object: duck, caption: 2nd}, {object: rabbit, caption: 3rd}, {object: cow, caption: 4th}]
  - gradeBand: 3-5
    stem: Five cousins are 5, 7, 8, 9 and 12 years old. They sit on a log so that any two neighbors are exactly 2 or 3 years apart. How old is the cousin in the middle?
    steps:
      - text: First find out who may sit together. Join two ages when they are 2 or 3 apart.
        figure:
          type: graph
          altText: Lines join 5 to 7, 5 to 8, 7 to 9, and 9 to 12.
          nodes: {a: {at: [0, 1.3], text: 5}, b: {at: [1.5, 2.1], text: 7}, c: {at: [3, 1.3], text: 8}, d: {at: [2.3, 0], text: 9}, e: {at: [0.7, 0], text: 12}}
          edges: [[a, b], [a, c], [b, d], [d, e]]
      - text: An inside seat needs two neighbors. Which two cousins must sit at the ends?
        checkpoint:
          options:
            - {text: 5 and 12, feedback: 'They are the youngest and oldest, but 5 has two possible neighbors. Who has only one?'}
            - {text: 8 and 12, correct: true, feedback: Each has only one possible neighbor.}
      - text: Build from one end. Only 5 can sit by 8. Then come 7, 9 and 12.
        figure:
          type: graph
          altText: The cousins in a row are 8, 5, 7, 9 and 12, with 7 highlighted.
          nodes: {c: {at: [0, 0], text: 8}, a: {at: [1, 0], text: 5}, b: {at: [2, 0], text: 7, fill: yellow}, d: {at: [3, 0], text: 9}, e: {at: [4, 0], text: 12}}
          edges: [[c, a], [a, b], [b, d], [d, e]]
      - text: The row could also run the other way, but the middle stays the same. That cousin is **7** years old.
  - gradeBand: 3-5
    stem: Four friends throw paper planes down a hall. Ola's flies 5 feet farther than Pim's. Sam's lands 3 feet short of Ola's. Ren's lands 4 feet from Sam's, but it does not win. How far apart are the longest and shortest throws?
    steps:
      - text: Only the gaps matter, so mark Pim anywhere on a line. Ola is 5 feet ahead. Sam is 3 back from there, which is $5 - 3 = 2$ ahead of Pim.
        figure:
          type: numberLine
          altText: A line marked in feet. Ola is 5 ahead of Pim, and Sam is 3 behind Ola.
          min: 0
          max: 10
          labels: [{at: 3, text: Pim}, {at: 5, text: Sam}, {at: 8, text: Ola}]
          points: [3, 5, 8]
          jumps: [{from: 3, to: 5, text: 2}, {from: 5, to: 8, text: 3}]
      - text: Ren's plane is 4 feet from Sam's. On which side?
        checkpoint:
          options:
            - {text: Ahead of Sam's, feedback: 'Ola is only 3 feet ahead of Sam, so Ren would win.'}
            - {text: Either side works, feedback: Try both. One of them breaks the clue that Ren does not win.}
            - {text: Behind Sam's, correct: true, feedback: Four feet ahead would pass Ola and win.}
      - text: So Ren's throw is the shortest, and Ola's is the longest. They are $4 + 3 = 7$ feet apart.
        figure:
          type: numberLine
          altText: The order on the line is Ren, Pim, Sam, Ola. Ren to Sam is 4 feet, and Sam to Ola is 3 feet.
          min: 0
          max: 10
          labels: [{at: 1, text: Ren}, {at: 3, text: Pim}, {at: 5, text: Sam}, {at: 8, text: Ola}]
          points: [1, 3, 5, 8]
          jumps: [{from: 1, to: 5, text: 4}, {from: 5, to: 8, text: 3}]
  - gradeBand: 6-8
    stem: A video game has eight levels, and Noa finishes one each day for eight days. A level opens only when every level with an arrow to it is finished. On how many different days could she finish level D?
    figure:
      type: graph
      altText: Arrows lead from A and B to C, then on to D, F and H. Other arrows lead from B to E, then on to G and H.
      directed: true
      nodes: {A: [0, 1.4], C: [1, 1.4], D: [2, 1.4], F: [3, 1.4], B: [0, 0.3], E: [1, 0.3], G: [2, 0.3], H: [3, 0.3]}
      edges: &levelArrows [[A, C], [B, C], [C, D], [D, F], [F, H], [B, E], [E, G], [G, H]]
    steps:
      - text: Each level that must come earlier pushes D back one day. How many levels must come before D?
        checkpoint:
          options:
            - {text: '1', feedback: 'Only C points straight at D, but C has to be opened too.'}
            - {text: '3', correct: true, feedback: 'Chains of arrows lead to D from A, B and C.'}
            - {text: '4', feedback: 'E is drawn to the left of D, but no chain leads from E to D.'}
      - text: So day 4 is the earliest. Chains lead from D to F and H, which need two later days. That makes day $8 - 2 = 6$ the latest.
        figure:
          type: graph
          altText: A, B and C are marked before. F and H are marked after. E and G are marked free.
          directed: true
          nodes:
            A: {at: [0, 1.4], text: A, fill: blue, label: before}
            C: {at: [1, 1.4], text: C, fill: blue, label: before}
            D: {at: [2, 1.4], text: D, fill: yellow}
            F: {at: [3, 1.4], text: F, fill: green, label: after}
            B: {at: [0, 0.3], text: B, fill: blue, label: before}
            E: {at: [1, 0.3], text: E, fill: white, label: free}
            G: {at: [2, 0.3], text: G, fill: white, label: free}
            H: {at: [3, 0.3], text: H, fill: green, label: after}
          edges: *levelArrows
      - text: No chain links E or G with D. Before D, Noa may play neither of them, only E, or both.
      - text: Level D can fall on day 4, 5 or 6. That is **3** different days.
  - gradeBand: 6-8
    stem: Kay, Lin, Mo, Ned and Oli sit at a round table and pass dishes clockwise, one seat at a time. The rice takes 2 passes to get from Kay to Lin. The soup takes 4 passes to get from Mo to Ned. How many passes take the bread from Oli to Mo?
    steps:
      - text: Turning the whole table changes nothing, so fix Kay at the top. Lin is 2 seats clockwise from her.
        figure:
          type: graph
          altText: Five seats with clockwise arrows. Kay is at the top, then an empty seat, then Lin, then two empty seats.
          directed: true
          nodes: {a: {at: [1.6, 3.1], text: Kay}, b: {at: [3.2, 2]}, c: {at: [2.6, 0.2], text: Lin}, d: {at: [0.6, 0.2]}, e: {at: [0, 2]}}
          edges: &tableArrows [[a, b], [b, c], [c, d], [d, e], [e, a]]
      - text: Five passes go all the way around. Where does the soup clue put Ned?
        checkpoint:
          options:
            - {text: Just before Mo, correct: true, feedback: One more pass would bring the soup back to Mo.}
            - {text: Just after Mo, feedback: Then the soup would reach him in 1 pass.}
            - {text: Not next to Mo, feedback: 'Four passes sounds far, but it is almost a full circle.'}
      - text: So Ned and Mo form a block that needs two empty seats side by side. Only the two after Lin will do, and Oli gets the single seat.
        figure:
          type: graph
          altText: Clockwise from the top sit Kay, Oli, Lin, Ned and Mo. Ned and Mo are highlighted.
          directed: true
          nodes: {a: {at: [1.6, 3.1], text: Kay}, b: {at: [3.2, 2], text: Oli}, c: {at: [2.6, 0.2], text: Lin}, d: {at: [0.6, 0.2], text: Ned, fill: yellow}, e: {at: [0, 2], text: Mo, fill: yellow}}
          edges: *tableArrows
      - text: The bread goes from Oli to Lin, to Ned, to Mo. That is **3** passes.
