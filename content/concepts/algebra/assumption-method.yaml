body: |
  Five animals, all hens or goats, have 16 legs. **Pretend that they are all hens**, which uses only 10 legs. Hand out the 6 spare legs two at a time, and 3 of the hens turn into goats.

  ### Assume, compare, swap

  1. **Assume** that everything is one kind, and find that total: $5 \times 2 = 10$.
  2. **Compare** it with the real total: $16 - 10 = 6$.
  3. Find what **one swap** changes: $4 - 2 = 2$.
  4. Divide to count the swaps: $6 \div 2 = 3$.

  The swaps count the kind that you did **not** assume.

  ### Why a wrong guess works

  Swapping a hen for a goat keeps the number of heads right, and it always adds the same 2 legs. So the size of your error tells exactly how many swaps will fix it.

  You can start from either end. Five goats would have 20 legs, which is 4 too many. That means $4 \div 2 = 2$ hens.

  ### When one kind takes away

  A right answer wins 5 points and a wrong one loses 2. Turning a right answer into a wrong one costs the 5 **and** 2 more, so one swap changes the score by 7.

  A lead works the same way. Swap a bag of 5 red beads for a bag of 2 blue beads, and red's lead drops by 7.

  ### More than two kinds

  First set aside anything that you already know. Goats and sheep both have 4 legs, so they can count as one kind.

  If there are as many beetles as goats, swap them in as a **bundle**. One goat and one 6-legged beetle replace two hens, which adds $10 - 4 = 6$ legs.
figure:
  type: geometry
  altText: Five bodies with two dark legs each. Three of them get two extra orange legs and become goats. The other two stay hens.
  shapes:
    - {line: [[-0.2, 0], [-0.2, -1.5]], width: thick}
    - {line: [[0.2, 0], [0.2, -1.5]], width: thick}
    - {line: [[1.8, 0], [1.8, -1.5]], width: thick}
    - {line: [[2.2, 0], [2.2, -1.5]], width: thick}
    - {line: [[3.8, 0], [3.8, -1.5]], width: thick}
    - {line: [[4.2, 0], [4.2, -1.5]], width: thick}
    - {line: [[5.8, 0], [5.8, -1.5]], width: thick}
    - {line: [[6.2, 0], [6.2, -1.5]], width: thick}
    - {line: [[7.8, 0], [7.8, -1.5]], width: thick}
    - {line: [[8.2, 0], [8.2, -1.5]], width: thick}
    - {line: [[-0.4, 0], [-0.7, -1.5]], width: thick, color: orange}
    - {line: [[0.4, 0], [0.7, -1.5]], width: thick, color: orange}
    - {line: [[1.6, 0], [1.3, -1.5]], width: thick, color: orange}
    - {line: [[2.4, 0], [2.7, -1.5]], width: thick, color: orange}
    - {line: [[3.6, 0], [3.3, -1.5]], width: thick, color: orange}
    - {line: [[4.4, 0], [4.7, -1.5]], width: thick, color: orange}
    - {circle: [0, 0], r: 0.85, fill: cream}
    - {circle: [2, 0], r: 0.85, fill: cream}
    - {circle: [4, 0], r: 0.85, fill: cream}
    - {circle: [6, 0], r: 0.85, fill: shade}
    - {circle: [8, 0], r: 0.85, fill: shade}
    - {object: goat, at: [0, 0], size: 1.15}
    - {object: goat, at: [2, 0], size: 1.15}
    - {object: goat, at: [4, 0], size: 1.15}
    - {object: chicken, at: [6, 0], size: 1.15}
    - {object: chicken, at: [8, 0], size: 1.15}
    - {text: '+2', at: [0, -2.05], color: orange}
    - {text: '+2', at: [2, -2.05], color: orange}
    - {text: '+2', at: [4, -2.05], color: orange}
widget:
  type: numberJumps
  min: 16
  max: 32
  start: 16
  jumpSize: 2
  jumpCount: 0
  show: product
  challenge:
    prompt: Eight hens have 16 legs. Each jump swaps one hen for a goat. Give the 8 animals 26 legs.
    success: You were 10 legs short, and each swap added 2. So there are 5 goats and 3 hens.
    end: 26
recognitionCues:
  - There are two kinds of thing, such as small and large, or hit and miss.
  - You know how many there are in all, and their total legs, points or cost.
  - The question asks how many there are of one kind.
commonMistakes:
  - Dividing the spare legs by a goat's 4 legs. A swap adds only the difference, 2.
  - Answering for the wrong kind. If you assumed hens, the swaps count goats.
  - Treating "win 5 or lose 2" as a difference of 3. The results are 7 apart.
examples:
  - gradeBand: 3-5
    stem: A small tent sleeps 2 campers, and a big tent sleeps 5. Thirty campers exactly fill 9 tents. How many of the tents are small?
    steps:
      - text: One kind of tent is easy to count, so pretend that all 9 are small. They hold $9 \times 2 = 18$ campers, and $30 - 18 = 12$ are left outside.
        figure:
          type: scene
          altText: Nine tents hold 2 campers each.
          rows: [[5 shade triangle 2], [4 shade triangle 2]]
      - text: Swap one small tent for a big one. How many more campers fit?
        checkpoint:
          options:
            - {text: '3', correct: true, feedback: That tent goes from 2 campers to 5.}
            - {text: '5', feedback: Two of those 5 campers already had a place.}
            - {text: '7', feedback: The big tent replaces the small one. There are still 9 tents.}
      - text: Getting all 12 campers inside takes $12 \div 3 = 4$ swaps. So 4 tents are big.
        figure:
          type: scene
          altText: Five tents hold 2 campers each, and four bigger tents hold 5 each.
          rows: [[5 shade triangle 2], [{shape: triangle, fill: yellow, text: 5, count: 4, scale: 1.25}]]
      - text: The other $9 - 4 = 5$ tents are small.
  - gradeBand: 3-5
    stem: A cricket makes 10 hops along a line. Each hop is either 4 inches forward or 1 inch back. It ends 25 inches ahead of where it began. How many of its hops were back?
    steps:
      - text: Assume that every hop is forward. The cricket would go $10 \times 4 = 40$ inches, which is $40 - 25 = 15$ too far.
        figure:
          type: numberLine
          altText: A line from 0 to 40. The cricket is at 25, which is 15 short of 40.
          min: 0
          max: 40
          step: 5
          points: [{at: 25, object: cricket}, 40]
          ranges: [{from: 25, to: 40, text: 15}]
      - text: Change one forward hop into a hop back. Where does the cricket end now?
        checkpoint:
          options:
            - {text: At 39, feedback: It also loses the 4 inches of the forward hop that you changed.}
            - {text: At 36, feedback: That is after nine forward hops. It still has to hop back.}
            - {text: At 35, correct: true, feedback: 'It loses the 4 inches and goes back 1 more, so a swap costs 5.'}
      - text: Every swap takes off 5 inches, and 15 must come off. So $15 \div 5 = 3$ hops were back.
        figure:
          type: numberLine
          altText: Three swaps of minus 5 lead from 40 back to 25.
          min: 0
          max: 40
          step: 5
          points: [25, 40]
          jumps: [{from: 40, to: 35, text: −5}, {from: 35, to: 30, text: −5}, {from: 30, to: 25, text: −5}]
  - gradeBand: 6-8
    stem: A maze charges \$10 for the first person in a team and \$6 for each of the others. Today 40 people paid \$284 in all, and every team had 3 or 4 people. How many teams had 4?
    steps:
      - text: Each team has exactly one person who pays \$10, so counting those people counts the teams. Assume that everyone pays \$6. That leaves $284 - 40 \times 6 = 44$ dollars unexplained.
      - text: How many teams were there?
        checkpoint:
          options:
            - {text: '4', feedback: 'A first person explains only \$4 of the \$44, because \$6 of the \$10 is already counted.'}
            - {text: '11', correct: true, feedback: 'Each first person pays \$4 extra, and $44 \div 4 = 11$.'}
            - {text: '29', feedback: That is how many people really paid \$6.}
      - text: Now assume again. If all 11 teams had 3 people, there would be 33 people, and each team of 4 adds 1 more.
      - text: So $40 - 33 = 7$ teams had 4 people.
  - gradeBand: 6-8
    stem: Markers come in packs of 4, 6 and 12. A teacher buys 30 packs and gets 194 markers. She buys twice as many 4-packs as 12-packs. How many 6-packs does she buy?
    steps:
      - text: The 4-packs and 12-packs are tied together, so start with the other kind. Thirty 6-packs hold 180 markers, which is $194 - 180 = 14$ too few.
      - text: To keep "twice as many" true, swap in a bundle of two 4-packs and one 12-pack. To keep 30 packs, take out three 6-packs.
        figure:
          type: barModel
          altText: Three packs of 6 go out. Two packs of 4 and one pack of 12 come in.
          bars:
            - {name: Out, parts: [{size: 6, text: 6, count: 3}]}
            - {name: In, parts: [{size: 4, text: 4, count: 2}, {size: 12, text: 12}]}
      - text: How many markers does one such swap add?
        checkpoint:
          options:
            - {text: '2', correct: true, feedback: 'The bundle has 20 markers, and the three 6-packs had 18.'}
            - {text: '14', feedback: 'The bundle replaces three 6-packs, not one.'}
            - {text: '20', feedback: That is the whole bundle. Subtract the markers that go out.}
      - text: It takes $14 \div 2 = 7$ swaps, and each removes three 6-packs. The number of 6-packs is $30 - 7 \times 3 = 9$.
