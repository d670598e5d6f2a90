body: |
  To find the chance of one thing **and then** another, multiply along a path of a tree. Take two marbles from a bag of 3 purple (P) and 2 yellow (Y). Both are purple with probability $\frac{3}{5} \times \frac{2}{4} = \frac{6}{20}$.

  ### Why the chances multiply

  Imagine 20 tries that match the chances exactly. In $\frac{3}{5}$ of them, or 12, the first marble is purple. In half **of those**, or 6, the second is purple too. A fraction of a fraction is a product.

  ### Update after every step

  The second chance was $\frac{2}{4}$ because one purple marble was gone. That is drawing **without replacement**. At each fork, ask what things look like now.

  Coin tosses, and marbles that are put back, change nothing for the next step. Such steps are **independent**.

  ### Add the paths that work

  Two different paths cannot both happen, so their chances add. One marble of each color is PY or YP, with chance $\frac{6}{20} + \frac{6}{20} = \frac{3}{5}$.

  When paths are equally likely, find the chance of one and multiply by the number of paths that work. A single head in 3 tosses has 3 possible positions, so its chance is $3 \times \frac{1}{8} = \frac{3}{8}$.

  ### Keep the tree small

  - Skip any step whose result does not matter.
  - Drop a branch as soon as it cannot succeed.
  - Merge branches that reach the same situation.
  - Split the goal into independent parts, and multiply their chances.
figure:
  type: tree
  altText: A tree for two picks. Purple has chance 3/5, followed by purple 2/4 or yellow 2/4. Yellow has chance 2/5, followed by purple 3/4 or yellow 1/4. The four paths have chances 6, 6, 6 and 2 out of 20.
  direction: right
  root:
    - .
    - - {text: P, fill: shade, edge: 3/5}
      - {text: P, fill: shade, edge: 2/4, note: 6/20}
      - {text: 'Y', fill: yellow, edge: 2/4, note: 6/20}
    - - {text: 'Y', fill: yellow, edge: 2/5}
      - {text: P, fill: shade, edge: 3/4, note: 6/20}
      - {text: 'Y', fill: yellow, edge: 1/4, note: 2/20}
widget:
  type: probabilityTree
  purple: 3
  yellow: 3
  replacement: false
  event: same
  challenge:
    prompt: The first marble stays out. Change the bag so that the chance of a match is exactly $\frac{1}{2}$.
    success: The first pick uses up a marble of its own color, so a half-and-half bag matches less than half the time. It takes a lopsided bag, with 1 or 6 purple.
    probability: 1/2
recognitionCues:
  - Things happen in order, one draw, toss or turn at a time.
  - An item is kept, eaten or set aside before the next pick.
  - A process goes on until something happens.
commonMistakes:
  - Keeping the same fraction after an item has been taken out.
  - Adding along a path. Multiply along a path, and add different paths.
  - Finding one order that works and forgetting the others.
examples:
  - gradeBand: 6-8
    stem: A drawer holds 4 good batteries and 2 dead ones. Tomas tests them one at a time, in random order, until he has two good ones for his flashlight. What is the probability that he tests exactly three?
    steps:
      - text: Find the paths first, writing G for good and D for dead. Which ones stop at exactly the third test?
        checkpoint:
          options:
            - {text: 'GGD, GDG and DGG', feedback: 'After GG he has two good batteries, so there is no third test.'}
            - {text: GDG and DGG, correct: true, feedback: 'The third battery is good, and so is exactly one of the first two.'}
            - {text: Only DGG, feedback: The dead battery could also come second.}
      - text: Follow GDG. The first is good with chance $\frac{4}{6}$. Then 2 of the 5 that remain are dead.
        figure:
          type: tree
          altText: Two paths, G D G and D G G. The first starts with chances 4/6 and 2/5, and its last chance is unknown.
          direction: right
          root:
            - .
            - [{text: G, edge: 4/6}, [{text: D, fill: gray, edge: 2/5}, {text: G, edge: '?'}]]
            - [{text: D, fill: gray}, [G, G]]
      - text: After G and D, what is the chance that the third battery is good?
        checkpoint:
          options:
            - {text: '$\frac{3}{6}$', feedback: 'Two batteries are out of the drawer, so the total is smaller too.'}
            - {text: '$\frac{4}{6}$', feedback: That was the full drawer. One good battery and one dead one are gone.}
            - {text: '$\frac{3}{4}$', correct: true, feedback: Three of the 4 batteries left are good.}
      - text: So GDG has chance $\frac{4}{6} \times \frac{2}{5} \times \frac{3}{4} = \frac{1}{5}$. In the same way, DGG has $\frac{2}{6} \times \frac{4}{5} \times \frac{3}{4} = \frac{1}{5}$.
        figure:
          type: tree
          altText: The path G D G has chances 4/6, 2/5 and 3/4. The path D G G has 2/6, 4/5 and 3/4. Each product is 1/5.
          direction: right
          root:
            - .
            - [{text: G, edge: 4/6}, [{text: D, fill: gray, edge: 2/5}, {text: G, edge: 3/4, note: 1/5}]]
            - [{text: D, fill: gray, edge: 2/6}, [{text: G, edge: 4/5}, {text: G, edge: 3/4, note: 1/5}]]
      - text: Add the two paths. The probability is $\frac{1}{5} + \frac{1}{5} = \frac{2}{5}$.
  - gradeBand: 6-8
    stem: Each time a bell rings, a parrot may move. From its perch, it hops to its swing with probability $\frac{1}{2}$. From the swing, it hops back with probability $\frac{1}{4}$. It starts on the perch. What is the probability that it is on the perch after three rings?
    figure:
      type: graph
      altText: An arrow from the perch to the swing has chance 1/2. An arrow back has chance 1/4.
      directed: true
      nodes:
        P: {at: [0, 0], object: parrot, label: Perch}
        S: {at: [3, 0], label: Swing}
      edges: [{from: P, to: S, text: 1/2, bend: 0.25}, {from: S, to: P, text: 1/4, bend: 0.25}]
    steps:
      - text: A full tree has 8 paths, but only the parrot's current spot matters. So track just two chances. After one ring, the perch and the swing each have $\frac{1}{2}$.
      - text: |
          At the second ring, it ends on the perch by staying there or by hopping back.

          $$\frac{1}{2} \times \frac{1}{2} + \frac{1}{2} \times \frac{1}{4} = \frac{3}{8}$$

          That leaves $\frac{5}{8}$ for the swing.
        figure:
          type: table
          altText: After one ring, the perch and swing each have chance 1/2. After two rings they have 3/8 and 5/8. The chance of the perch after three is unknown.
          header: both
          rows:
            - [Ring, 1, 2, 3]
            - [Perch, 1/2, 3/8, {text: '?', fill: yellow}]
            - [Swing, 1/2, 5/8, '']
      - text: What is the chance that it is on the swing after two rings **and** hops back at the third?
        checkpoint:
          options:
            - {text: '$\frac{5}{32}$', correct: true, feedback: 'It hops back in $\frac{1}{4}$ of that $\frac{5}{8}$.'}
            - {text: '$\frac{1}{4}$', feedback: That would be right only if it were certain to be on the swing.}
            - {text: '$\frac{7}{8}$', feedback: 'Both things must happen, so multiply instead of adding.'}
      - text: Staying on the perch adds $\frac{3}{8} \times \frac{1}{2} = \frac{6}{32}$. The probability is $\frac{5}{32} + \frac{6}{32} = \frac{11}{32}$.
  - gradeBand: 6-8
    stem: A box holds 1 gold ticket and 2 blanks. Each time Wynn draws a blank, the host puts it back and adds another blank. What is the probability that Wynn first gets the gold ticket on her eighth draw?
    figure:
      type: scene
      altText: The first draw is from one gold ticket and two blanks, the second from one gold and three blanks, and the third from one gold and four blanks.
      rows:
        - - {group: [yellow card G, 2 white card], in: box, columns: 2, caption: Draw 1}
          - {group: [yellow card G, 3 white card], in: box, columns: 2, caption: Draw 2}
          - {group: [yellow card G, 4 white card], in: box, columns: 3, caption: Draw 3}
    steps:
      - text: 'Only one path works: seven blanks, then gold. The box changes at every step, so the chances of a blank go $\frac{2}{3}$, $\frac{3}{4}$, $\frac{4}{5}$ and so on.'
      - text: How many tickets are in the box for the eighth draw?
        checkpoint:
          options:
            - {text: '9', feedback: That counts only the blanks. The gold ticket is still there.}
            - {text: '10', correct: true, feedback: 'Seven blanks have been added, and $3 + 7 = 10$.'}
            - {text: '11', feedback: Only seven draws come before the eighth.}
      - text: |
          Write out the seven blanks before you multiply. Each denominator cancels the next numerator.

          $$\frac{2}{3} \times \frac{3}{4} \times \cdots \times \frac{8}{9} = \frac{2}{9}$$
      - text: The eighth draw must then be gold. The probability is $\frac{2}{9} \times \frac{1}{10} = \frac{1}{45}$.
