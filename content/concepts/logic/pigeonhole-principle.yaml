body: |
  To be **sure** of something, imagine the worst luck. You want 3 matching charms from a big bag of stars, hearts and circles. Six picks can fail, with 2 of each, but the seventh has to make a set of 3.

  ### The worst case, plus one

  Build the **biggest handful that still fails**, then add 1.

  - For a match, stop one short in every kind. If a kind has too few to make the match, take all of it.
  - For one special kind, take everything else first.
  - For a total, take the smallest values first.

  There may be several ways to fail. Count each, and use the largest.

  ### Why it works

  Put 13 pigeons into 4 boxes. If no box held more than 3, there would be room for only $4 \times 3 = 12$. So some box holds at least 4, though you cannot say which. This is the **pigeonhole principle**.

  ### Invent the boxes

  Hard problems hide their boxes. They might be the possible scores, the columns of a grid, or the 3 stretches that 2 gaps leave in a fence.

  Say you need two cards that add up to 7, from cards 1 to 6. Make three boxes: 1 and 6, 2 and 5, 3 and 4. You can fail with one card from each, but a fourth card completes a box. If the pairs link into longer chains, make each chain a box.

  When one thing lands in **two boxes at once**, like a game that counts for both players, the boxes fill twice as fast. Always check that your unlucky handful can really be made.
figure:
  type: scene
  altText: Three boxes hold 2 stars, 2 hearts and 2 circles. A seventh pick above them must join one of the boxes.
  rows:
    - [{shape: tile, text: '?', fill: cream, caption: 7th pick}]
    - - {group: [2 star], in: box}
      - {group: [2 heart], in: box}
      - {group: [2 circle], in: box}
widget:
  type: worstCaseDraw
  purple: 6
  yellow: 5
  green: 2
  event: sameColor
  eventCount: 4
  challenge:
    prompt: How many picks make you sure of 4 marbles of one color? Guess first, then pick just enough.
    success: The worst luck is 3 purple, 3 yellow and both greens. Those $3 + 3 + 2 = 8$ picks fail, but the ninth cannot.
    fewestDraws: 9
recognitionCues:
  - The problem says "to be sure," "certain" or "guarantee."
  - Someone picks without looking, or things come in any order.
  - There are more things than groups, and you must show that some group is crowded.
commonMistakes:
  - Counting the luckiest case. "Could happen" is not "must happen."
  - Finding the biggest handful that fails and forgetting to add 1.
  - Taking more of one kind than the bag holds.
  - Checking one way to be unlucky when another lasts longer.
examples:
  - gradeBand: 3-5
    stem: A machine drops these 12 stickers one at a time, in any order. Wren needs 1 heart and 4 stars for a card. What is the least number of stickers she must buy to be sure of getting them?
    figure:
      type: scene
      altText: 5 stars, 4 circles and 3 hearts.
      size: 40
      align: left
      rows: [[5 star], [4 circle], [3 heart]]
    steps:
      - text: Wren can be unlucky in two ways, with no heart or with too few stars. With no heart, she could get every star and circle. That is $5 + 4 = 9$ stickers.
        figure:
          type: scene
          altText: All 5 stars and 4 circles are taken. The 3 hearts are crossed out.
          size: 40
          align: left
          rows: [[5 star], [4 circle], [{shape: heart, count: 3, fill: white, crossed: true}]]
      - text: What is the most stickers she could get and still have too few stars?
        checkpoint:
          options:
            - {text: '7', feedback: That is all the circles and hearts. She could have 3 stars as well and still fail.}
            - {text: '10', correct: true, feedback: 'She gets 3 stars and everything else: $3 + 4 + 3 = 10$.'}
            - {text: '11', feedback: 'With only one sticker left in the machine, she has at least 4 stars.'}
      - text: The longer run of bad luck is 10 stickers. One more ends both kinds of bad luck, so she must buy $10 + 1 = 11$.
        figure:
          type: scene
          altText: The biggest handful that fails has 3 stars, 4 circles and 3 hearts. The other 2 stars are crossed out.
          size: 40
          align: left
          rows: [[3 star, {shape: star, count: 2, fill: white, crossed: true}], [4 circle], [3 heart]]
  - gradeBand: 3-5
    stem: Each of 20 hikers packs two fruits from a crate of apples, bananas and pears. The two may be the same kind. Hikers with matching snacks walk together. You can be **sure** that some group has at least how many hikers?
    steps:
      - text: The hikers are the pigeons, and the possible snacks are the boxes. How many different snacks are there?
        checkpoint:
          options:
            - {text: '3', feedback: 'There are 3 snacks with different fruits, but two of a kind is allowed too.'}
            - {text: '6', correct: true, feedback: 'Three have matching fruits, and three have different fruits.'}
            - {text: '9', feedback: An apple with a pear is the same snack as a pear with an apple.}
      - text: To keep every group small, spread the hikers evenly. Groups of 3 hold only $6 \times 3 = 18$ of them.
        figure:
          type: scene
          altText: The six possible snacks, each with 3 hikers.
          rows:
            - - {group: [2 red-apple], in: box, fill: light, caption: 3 hikers}
              - {group: [2 banana], in: box, fill: light, caption: 3 hikers}
              - &twoPears {group: [2 pear], in: box, fill: light, caption: 3 hikers}
            - &mixedSnacks
              - {group: [red-apple, banana], in: box, fill: light, caption: 3 hikers}
              - {group: [red-apple, pear], in: box, fill: light, caption: 3 hikers}
              - {group: [banana, pear], in: box, fill: light, caption: 3 hikers}
      - text: Two hikers are left. What size must some group reach?
        checkpoint:
          options:
            - {text: '4', correct: true, feedback: Even one more hiker makes a group of 4.}
            - {text: '5', feedback: 'That could happen, but the two might pick different snacks.'}
      - text: The groups could be 4, 4, 3, 3, 3 and 3. So some group is sure to have at least **4** hikers, but none has to have 5.
        figure:
          type: scene
          altText: Two snacks have 4 hikers each, and the other four have 3 each.
          rows:
            - - {group: [2 red-apple], in: box, fill: shade, caption: 4 hikers}
              - {group: [2 banana], in: box, fill: shade, caption: 4 hikers}
              - *twoPears
            - *mixedSnacks
  - gradeBand: 6-8
    stem: A craft kit has twelve chimes, one of each whole length from 1 to 12 inches. Two chimes sound good together if one is exactly twice as long as the other. What is the least number that Idris must take, without looking, to be sure of such a pair?
    steps:
      - text: The boxes have to be invented. Link each length to its double. Chimes in different chains can never make a pair, so each chain is a box.
        figure:
          type: graph
          altText: The chains are 1, 2, 4, 8, then 3, 6, 12, then 5, 10. The lengths 7, 9 and 11 stand alone.
          nodes:
            a: {at: [0, 2.1], text: 1}
            b: {at: [1, 2.1], text: 2}
            c: {at: [2, 2.1], text: 4}
            d: {at: [3, 2.1], text: 8}
            e: {at: [0, 1.4], text: 3}
            f: {at: [1, 1.4], text: 6}
            g: {at: [2, 1.4], text: 12}
            h: {at: [0, 0.7], text: 5}
            i: {at: [1, 0.7], text: 10}
            j: {at: [0, 0], text: 7}
            k: {at: [1, 0], text: 9}
            l: {at: [2, 0], text: 11}
          edges: &doubles [[a, b], [b, c], [c, d], [e, f], [f, g], [h, i]]
      - text: At most how many chimes can he take from the chain 3, 6, 12 without getting a pair?
        checkpoint:
          options:
            - {text: '1', feedback: 'Only neighbors in a chain make a pair. 12 is four times 3, not twice.'}
            - {text: '2', correct: true, feedback: He can take 3 and 12 and skip the 6 between them.}
      - text: The top chain also allows 2, one from 1 and 2 and one from 4 and 8. The chain 5, 10 allows 1, and all 3 lone chimes are safe. So $2 + 2 + 1 + 3 = 8$ chimes can fail.
        figure:
          type: graph
          altText: The eight lengths 1, 4, 3, 12, 5, 7, 9 and 11 are highlighted. No two of them are linked.
          nodes:
            a: {at: [0, 2.1], text: 1, fill: yellow}
            b: {at: [1, 2.1], text: 2}
            c: {at: [2, 2.1], text: 4, fill: yellow}
            d: {at: [3, 2.1], text: 8}
            e: {at: [0, 1.4], text: 3, fill: yellow}
            f: {at: [1, 1.4], text: 6}
            g: {at: [2, 1.4], text: 12, fill: yellow}
            h: {at: [0, 0.7], text: 5, fill: yellow}
            i: {at: [1, 0.7], text: 10}
            j: {at: [0, 0], text: 7, fill: yellow}
            k: {at: [1, 0], text: 9, fill: yellow}
            l: {at: [2, 0], text: 11, fill: yellow}
          edges: *doubles
      - text: Any larger handful puts some chain over its limit. He must take $8 + 1 = 9$ chimes.
  - gradeBand: 6-8
    stem: Seven friends play table tennis, one against one, in any order. What is the least number of games that guarantees that somebody has played at least 4 times?
    steps:
      - text: The friends are the boxes. In the worst case nobody gets past 3 games, so there is room for $7 \times 3 = 21$ turns at the table.
      - text: At most how many games fit into 21 turns?
        checkpoint:
          options:
            - {text: '10', correct: true, feedback: 'Each game uses a turn from two friends, and one turn is left over.'}
            - {text: '11', feedback: 'That needs $11 \times 2 = 22$ turns, one too many.'}
            - {text: '21', feedback: Each game counts for both of its players.}
      - text: Check that 10 games can really fail. With a line for each game, six of these friends have played 3 times and one has played twice.
        figure:
          type: graph
          altText: Seven dots joined in a ring, with three more lines across it. Six dots have 3 lines each, and one has 2.
          nodes:
            a: {at: [0, 2], text: 2, fill: yellow}
            b: {at: [1.8, 1.25], text: 3}
            c: {at: [2.25, -0.3], text: 3}
            d: {at: [1, -1.5], text: 3}
            e: {at: [-1, -1.5], text: 3}
            f: {at: [-2.25, -0.3], text: 3}
            g: {at: [-1.8, 1.25], text: 3}
          edges: [[a, b], [b, c], [c, d], [d, e], [e, f], [f, g], [g, a], [b, g], [c, e], [d, f]]
      - text: One more game makes 22 turns, which is too many for the boxes. The answer is $10 + 1 = 11$ games.
