body: |
  A sticker comes in 3 shapes, and every shape comes in 4 colors. You do not need a list to count them. **Multiply the choices**, and you get $3 \times 4 = 12$ different stickers.

  ### Why multiply, not add?

  Each shape has its own row, and all the rows are the same length. Three rows of 4 make 12. One new shape would add a whole row of 4.

  If every sticker also comes in 2 sizes, you need the whole picture twice, which gives $3 \times 4 \times 2 = 24$.

  ### The options may change

  Paint a door and a roof in two different colors out of 4. The door has 4 options. Whichever you pick, 3 are left for the roof, so there are $4 \times 3 = 12$ ways.

  It does not matter **which** options are left, as long as **how many** stays the same. A step with only one option multiplies by 1.

  ### Start with the strictest rule

  If only 2 of the 4 colors suit the roof, paint the roof **first**. Then 3 colors are always left for the door, giving $2 \times 3 = 6$ ways.

  If only a few results break a rule, count everything and subtract those.

  ### Change who chooses

  Three children enter a raffle for 4 different prizes, and anyone may win several. Let each **prize** choose a child. That gives $3 \times 3 \times 3 \times 3 = 81$ ways.

  To build a factor of $12 = 2 \times 2 \times 3$, use zero, one or two 2s. Then take the 3 or leave it. That makes $3 \times 2 = 6$ factors.
figure:
  type: scene
  altText: Twelve stickers in three rows of four. Hearts, stars and circles each come in white, yellow, blue and black.
  size: 44
  rows:
    - [white heart, yellow heart, blue heart, black heart]
    - [white star, yellow star, blue star, black star]
    - [white circle, yellow circle, blue circle, black circle]
widget:
  type: treeDiagram
  labels: [Breads, Fillings, Sauces]
  counts: [2, 2, 1]
  challenge:
    prompt: A sandwich has one bread, one filling and one sauce. Stock the shop for exactly 18 different sandwiches.
    success: Just 8 ingredients make 18 sandwiches. Every branch splits in the same way, so 2, 3 and 3 multiply, in any order.
    outcomes: 18
recognitionCues:
  - You pick one of these **and** one of those, as in an outfit, a meal or a code.
  - Each part of a picture gets a color.
  - Each of several things is on or off, or in or out.
commonMistakes:
  - Adding the choices. Add for “this or that,” and multiply for “this and then that.”
  - Forgetting that an earlier choice has used up an option.
  - Multiplying when the number of options depends on what was picked before.
examples:
  - gradeBand: 3-5
    stem: Jun has 4 colors of paint for his rocket. Each of its four parts gets one color. Parts that touch must be different colors, and the two fins must match. In how many ways can he paint it?
    figure:
      type: geometry
      altText: A rocket lying on its side. The nose and the two fins each touch only the body.
      points: &rocketPoints {a: [0, 0], b: [6, 0], c: [6, 2.4], d: [0, 2.4], tip: [8.6, 1.2], e: [2.6, 2.4], f: [-0.4, 4.2], g: [2.6, 0], h: [-0.4, -1.8]}
      shapes:
        - {polygon: a b c d, fill: light}
        - {polygon: b c tip, fill: light}
        - {polygon: d e f, fill: light}
        - {polygon: a g h, fill: light}
    steps:
      - text: The body touches every other part, so paint it first. It has 4 options. The nose can then be any of the other 3 colors.
      - text: How many options does the top fin have?
        checkpoint:
          options:
            - {text: '2', feedback: 'The fin does not touch the nose, so those two may match.'}
            - {text: '3', correct: true, feedback: It only has to differ from the body.}
            - {text: '4', feedback: 'The fin touches the body, so one color is ruled out.'}
      - text: The bottom fin must copy the top fin, so it has just 1 option.
        figure:
          type: geometry
          altText: The body is marked with 4 options, the nose with 3, the top fin with 3 and the bottom fin with 1.
          points: *rocketPoints
          shapes:
            - {polygon: a b c d, fill: shade, label: 4 options}
            - {polygon: b c tip, fill: cream, label: 3}
            - {polygon: d e f, fill: yellow, label: 3}
            - {polygon: a g h, fill: yellow, label: 1}
      - text: Jun can paint the rocket in $4 \times 3 \times 3 \times 1 = 36$ ways.
  - gradeBand: 3-5
    stem: Amara sends signals to a friend with the four windows of her tower. Each window is lit or dark. A signal needs at least one lit window and at least one dark one. How many signals can she send, including this one?
    figure:
      type: geometry
      altText: A tower with four windows, one above another. The second from the top is dark and the others are lit.
      shapes:
        - {rect: [0, 0, 3, 7], fill: light}
        - {polygon: [[-0.4, 7], [3.4, 7], [1.5, 8.8]], fill: shade}
        - {rect: [0.9, 5.3, 1.2, 1.2], fill: yellow}
        - {rect: [0.9, 3.7, 1.2, 1.2], fill: black}
        - {rect: [0.9, 2.1, 1.2, 1.2], fill: yellow}
        - {rect: [0.9, 0.5, 1.2, 1.2], fill: yellow}
        - {line: [[-5, 0], [8, 0]], color: gray}
        - {object: crescent-moon, at: [6, 7.3]}
    steps:
      - text: Very few patterns break the rule. So count all the patterns first, and then take away the ones that break it.
      - text: Each of the four windows has 2 options. How many patterns are there in all?
        checkpoint:
          options:
            - {text: '8', feedback: 'That adds 2 for each window. Each window **doubles** the number of patterns.'}
            - {text: '16', correct: true, feedback: 'The choices multiply: $2 \times 2 \times 2 \times 2 = 16$.'}
      - text: How many of those patterns are not signals?
        checkpoint:
          options:
            - {text: '2', correct: true, feedback: One is all lit and one is all dark.}
            - {text: '8', feedback: 'Four lit windows make just one pattern, and so do four dark ones.'}
      - text: Amara can send $16 - 2 = 14$ signals.
  - gradeBand: 6-8
    stem: Four swimmers each take a different one of these lockers. Ana will take any locker. Ben wants an even number, Cy wants a multiple of 4, and Dee wants an odd number. In how many ways can they all be satisfied?
    figure:
      type: grid
      altText: Twelve lockers, numbered 1 to 12, in three rows of four.
      cells: [[1, 2, 3, 4], [5, 6, 7, 8], [9, 10, 11, 12]]
    steps:
      - text: If Ana chose first, the number of options for Ben would depend on her locker, and we could not multiply. So start with the pickiest. Cy has 3 options.
        figure:
          type: grid
          altText: The two columns of even lockers are shaded. The column with 4, 8 and 12 is marked for Cy.
          cells:
            - [1, {text: 2, fill: cream}, 3, {text: 4, fill: yellow}]
            - [5, {text: 6, fill: cream}, 7, {text: 8, fill: yellow}]
            - [9, {text: 10, fill: cream}, 11, {text: 12, fill: yellow}]
          top: ['', '', '', Cy]
      - text: After Cy has chosen, how many options does Ben have?
        checkpoint:
          options:
            - {text: '3', feedback: Ben may also take a multiple of 4 that Cy left free.}
            - {text: '5', correct: true, feedback: 'Whichever locker Cy took, it was one of the 6 even ones.'}
            - {text: '6', feedback: 'Every multiple of 4 is even, so Cy has used one of those 6.'}
      - text: No odd locker is taken yet, so Dee has 6 options. Ana goes last and takes any of the $12 - 3 = 9$ that remain.
      - text: There are $3 \times 5 \times 6 \times 9 = 810$ ways.
  - gradeBand: 6-8
    stem: Omar orders a small pizza and a large one from a shop with 5 toppings. Every topping on the small pizza must also be on the large one, and the small one cannot be plain. How many different orders are possible?
    steps:
      - text: The options for the small pizza depend on how many toppings the large one has. But the toppings do not affect one another, so let each topping choose where it goes.
      - text: Allow a plain pizza for now. How many options does one topping have?
        checkpoint:
          options:
            - {text: '3', correct: true, feedback: 'It goes on neither pizza, on the large one only, or on both.'}
            - {text: '4', feedback: A topping cannot go on the small pizza alone.}
      - text: Five toppings with 3 options each give $3^5 = 243$ orders.
        figure:
          type: table
          altText: One topping goes on neither pizza, on the large pizza only, or on both.
          title: Options for one topping
          header: both
          rows:
            - ['', Small, Large]
            - [Neither, 'no', 'no']
            - [Large only, 'no', &toppingAdded {text: 'yes', fill: yellow}]
            - [Both, *toppingAdded, *toppingAdded]
      - text: In how many of those orders is the small pizza plain?
        checkpoint:
          options:
            - {text: '1', feedback: The large pizza can still have any set of toppings.}
            - {text: '10', feedback: 'Each topping has 2 options left, and those multiply.'}
            - {text: '32', correct: true, feedback: 'Each topping must skip the small pizza, which leaves $2^5 = 32$.'}
      - text: That leaves $243 - 32 = 211$ possible orders.
