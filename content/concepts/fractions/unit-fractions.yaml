body: |
  Cut a whole into 2, 3 or 4 **equal parts**, and you get **halves**, **thirds** or **fourths**. One fourth, or one **quarter**, is written $\frac{1}{4}$. The parts must be the same size, but they may have different shapes.

  ### Why the shape does not matter

  The middle square was cut in half, and then each half was cut in half. A strip and a triangle are both half of a half, so they are the same amount. A straight cut between opposite corners halves any rectangle.

  ### What part is shaded?

  You can only count pieces that match. If they do not, **draw more lines** until they do. Join two half pieces, or move a sliver to fill a gap.

  Then compare. One half means 1 shaded piece for every white piece. One third means 1 shaded for every 2 white, wherever they are.

  ### From one share to the whole

  If one third of a rope is 5 feet, then every third is 5 feet. The other two thirds make $2 \times 5 = 10$ feet, and the whole rope is $3 \times 5 = 15$ feet.

  ### Two fractions in one story

  To take a half and a third of the same thing, picture it as 6 equal piles. Half is 3 piles, and a third is 2.

  If the fractions belong to different wholes, draw a bar for each. Look for a piece that is the same in both.
figure:
  type: panels
  altText: Three squares, each cut into four pieces. Four small squares are fourths. Two strips and two triangles of equal size are fourths too. Four strips of different widths are not.
  panels:
    - type: geometry
      caption: Fourths
      shapes:
        - {rect: [0, 0, 4, 4], fill: white}
        - {rect: [0, 2, 2, 2], fill: shade}
        - {line: [[2, 0], [2, 4]]}
        - {line: [[0, 2], [4, 2]]}
    - type: geometry
      caption: Fourths
      shapes:
        - {rect: [0, 0, 4, 4], fill: white}
        - {polygon: [[2, 0], [4, 0], [4, 4]], fill: shade}
        - {line: [[1, 0], [1, 4]]}
        - {line: [[2, 0], [2, 4]], width: thick}
    - type: geometry
      caption: Not fourths
      shapes:
        - {rect: [0, 0, 4, 4], fill: white}
        - {rect: [0, 0, 0.4, 4], fill: shade}
        - {line: [[1, 0], [1, 4]]}
        - {line: [[2, 0], [2, 4]]}
widget:
  type: tileGrid
  rows: ['__o__', '_..._', '.....', '_..._', '_..._']
  show: fraction
  challenge:
    prompt: Shade exactly one third of the house.
    success: The 15 tiles make 3 equal shares of 5. Any 5 tiles are one third, even if they do not touch.
    fraction: 1/3
recognitionCues:
  - Something is shared fairly or cut into equal parts.
  - The question asks what part of a picture is shaded.
  - You know a half, a third or a fourth, and you need the whole.
commonMistakes:
  - Counting pieces that are not the same size.
  - Reading one third as 1 shaded and 3 white. It is 1 shaded and 2 white.
  - Thinking that a fourth is bigger than a third. More shares make each share smaller.
beginnerBody: |
  Fair shares are all the **same size**.

  Cut a pie into 2 fair shares. Each is one **half**. With 3 shares, each is one **third**. With 4 shares, each is one **fourth**.

  Put all the shares back together, and you get the **whole** pie.
beginnerFigure:
  type: panels
  altText: Three pies, cut into 2, 3 and 4 equal pieces. One piece of each pie is shaded.
  panels:
    - type: geometry
      caption: One half
      shapes:
        - {sector: [0, 0], r: 2, from: 90, to: 270, fill: shade}
        - {sector: [0, 0], r: 2, from: -90, to: 90, fill: white}
    - type: geometry
      caption: One third
      shapes:
        - {sector: [0, 0], r: 2, from: 90, to: 210, fill: shade}
        - {sector: [0, 0], r: 2, from: 210, to: 330, fill: white}
        - {sector: [0, 0], r: 2, from: -30, to: 90, fill: white}
    - type: geometry
      caption: One fourth
      shapes:
        - {sector: [0, 0], r: 2, from: 90, to: 180, fill: shade}
        - {sector: [0, 0], r: 2, from: 180, to: 270, fill: white}
        - {sector: [0, 0], r: 2, from: 270, to: 360, fill: white}
        - {sector: [0, 0], r: 2, from: 0, to: 90, fill: white}
beginnerWidget:
  type: fractionBars
  first: [1, 8]
  challenge:
    prompt: Make **half** of the bar purple.
    success: 4 parts are purple, and 4 are not. The two halves match.
    first: 1/2
beginnerRecognitionCues:
  - You see the word **half**, **third** or **fourth**.
  - Friends share something fairly.
beginnerCommonMistakes:
  - Do not count big and small pieces together. Cut them to match first.
  - Do not stop at one share when you need the whole.
examples:
  - gradeBand: 1-2
    stem: Otis wants **half** of his mat to be shaded. How many more squares must he shade?
    figure:
      type: grid
      altText: A mat with 2 rows of 5 squares. Two whole squares and two half squares are shaded.
      rows: ['#a...', '#..b.']
      legend: {a: {half: nw}, b: {half: se}}
    steps:
      - text: Two halves are the same size. The mat has 10 squares. How many are in one half?
        checkpoint:
          options:
            - {text: '2', feedback: There are 2 halves. Count the squares in one of them.}
            - {text: '5', correct: true, feedback: '$5 + 5 = 10$.'}
            - {text: '10', feedback: That is the whole mat.}
      - text: Now count what is shaded. The two triangles fit together to make 1 square. So 3 squares are shaded.
        figure:
          type: grid
          altText: One triangle has moved next to the other. Together they fill a square.
          rows: ['#a...', '#....']
          legend: {a: {half: nw, fill: shade, rest: orange}}
          lines: [{through: [[1.7, 3.7], [0.8, 2.1]], color: orange, arrow: true}]
      - text: Otis has 3 and needs 5. He must shade $5 - 3 = 2$ more squares.
        figure:
          type: grid
          altText: Two more squares are colored. Now 5 squares are colored and 5 are white.
          rows: ['##x..', '#y...']
          legend: {x: {text: 1, fill: orange}, y: {text: 2, fill: orange}}
  - gradeBand: 1-2
    stem: One **fourth** of Nico's balloons fly away. These 6 are left. How many did he have at first?
    figure:
      type: scene
      altText: Six balloons.
      rows: [[6 balloon]]
    steps:
      - text: Fourths are 4 fair shares. One share flew away. How many shares are left?
        checkpoint:
          options:
            - {text: '1', feedback: One share is gone. Count the others.}
            - {text: '3', correct: true, feedback: '$4 - 1 = 3$.'}
      - text: Put the 6 balloons into 3 fair shares. Each share has 2.
        figure:
          type: scene
          altText: Three shares of 2 balloons each, and a fourth share that is gone.
          rows:
            - - {group: [2 balloon], in: loop, columns: 1, count: 3, caption: Here}
              - {group: ['?'], in: loop, caption: Gone}
      - text: The share that flew away had 2 as well. Nico had $6 + 2 = 8$ balloons.
        figure:
          type: scene
          altText: Four shares of 2 balloons each.
          rows:
            - - {group: [2 balloon], in: loop, columns: 1, count: 3, caption: Here}
              - {group: [2 balloon], in: loop, columns: 1, fill: cream, caption: Gone}
  - gradeBand: 1-2
    stem: Ray cuts his 8-inch straw in **half**. Kim cuts her straw into **thirds**. All their pieces are the same size. How long was Kim's straw?
    figure:
      type: barModel
      altText: Ray's straw is 8 inches long. Kim's straw is longer.
      bars:
        - {name: Ray, parts: [{size: 8, text: 8}]}
        - {name: Kim, parts: [{size: 12, text: '?'}]}
    steps:
      - text: Start with the straw you know. Ray has 2 pieces. Each is 4 inches, because $4 + 4 = 8$.
        figure:
          type: barModel
          altText: Ray's straw is cut into two pieces of 4 inches.
          bars:
            - {name: Ray, parts: [{size: 4, text: 4, count: 2}]}
            - {name: Kim, parts: [{size: 12, text: '?'}]}
      - text: Kim's pieces are 4 inches too. How many pieces does she have?
        checkpoint:
          options:
            - {text: '3', correct: true, feedback: Three thirds make a whole.}
            - {text: '4', feedback: Four pieces would be fourths. Kim cut thirds.}
      - text: Put her pieces back together. Kim's straw was $4 + 4 + 4 = 12$ inches long.
        figure:
          type: barModel
          altText: Ray has two pieces of 4 inches. Kim has three pieces of 4 inches, which make 12.
          bars:
            - {name: Ray, parts: [{size: 4, text: 4, count: 2}]}
            - {name: Kim, parts: [{size: 4, text: 4, count: 3}], braces: [{text: 12 inches}]}
  - gradeBand: 3-5
    stem: The dots on this poster are evenly spaced. What fraction of the poster does the shaded kite cover?
    figure:
      type: geometry
      altText: A poster 4 units wide and 3 tall. A kite reaches from the middle of the top to the middle of the bottom. It is 2 units wide, 1 unit below the top.
      points: &kitePoints {t: [2, 3], r: [3, 2], b: [2, 0], l: [1, 2], m: [2, 2]}
      shapes:
        - {rect: [0, 0, 4, 3], fill: white}
        - {polygon: t r b l, fill: shade}
        - {dots: [[0, 0], [1, 0], [2, 0], [3, 0], [4, 0], [0, 1], [1, 1], [2, 1], [3, 1], [4, 1]], color: gray}
        - {dots: [[0, 2], [1, 2], [2, 2], [3, 2], [4, 2], [0, 3], [1, 3], [2, 3], [3, 3], [4, 3]], color: gray}
    steps:
      - text: The kite is 1 of 3 pieces, but the pieces are not equal. Join the dots to make 12 equal squares. The top of the kite is two half squares, which make 1 square.
        figure:
          type: geometry
          altText: The poster is cut into 12 squares. The kite has two small triangles on top and two long triangles below.
          points: *kitePoints
          shapes:
            - {rect: [0, 0, 4, 3], fill: white}
            - {polygon: t r l, fill: shade}
            - {polygon: l r b, fill: orange}
            - {rect: [1, 0, 2, 3], fill: none, width: thin}
            - {rect: [0, 1, 4, 1], fill: none, width: thin}
            - {line: t b, width: thin}
      - text: The bottom of the kite is two long triangles. How many squares could they fill together?
        checkpoint:
          options:
            - {text: '1', feedback: 'Each long triangle is half of 2 squares, so it fills 1 square by itself.'}
            - {text: '2', correct: true, feedback: 'Flip one over, and they fit together as a rectangle of 2 squares.'}
            - {text: '4', feedback: 'They touch 4 squares, but they cover only part of each.'}
      - text: The kite covers $1 + 2 = 3$ squares. That fills one of the 4 equal columns, so it is $\frac{1}{4}$ of the poster.
        figure:
          type: geometry
          altText: The left pieces of the kite have moved to the right. The kite now fills one of four equal columns.
          points: *kitePoints
          shapes:
            - {rect: [0, 0, 4, 3], fill: white}
            - {rect: [2, 2, 1, 1], fill: shade}
            - {rect: [2, 0, 1, 2], fill: orange}
            - {line: t r b}
            - {line: t l b, dashed: true, color: gray}
            - {line: [[1, 0], [1, 3]], width: thin}
            - {rect: [0, 1, 4, 1], fill: none, width: thin}
  - gradeBand: 3-5
    stem: One third of Suri's stamps show birds, and one fourth show fish. The rest show boats. She has 3 more bird stamps than fish stamps. How many boat stamps does she have?
    steps:
      - text: Picture the stamps in equal piles. Which number of piles splits evenly into thirds **and** into fourths?
        checkpoint:
          options:
            - {text: '7', feedback: 'That is $3 + 4$, but 7 piles do not split into thirds or fourths.'}
            - {text: '8', feedback: 'Eight piles split into fourths, but not into thirds.'}
            - {text: '12', correct: true, feedback: 'One third is 4 piles, and one fourth is 3 piles.'}
      - text: Birds take 4 piles and fish take 3. That leaves $12 - 4 - 3 = 5$ piles of boats.
        figure:
          type: barModel
          altText: Birds have 4 piles, fish have 3 and boats have 5.
          bars:
            - {name: Birds, parts: 4}
            - {name: Fish, parts: 3}
            - {name: Boats, parts: 5}
      - text: Birds have just one more pile than fish. That pile is the 3 extra stamps, so every pile holds 3.
        figure:
          type: barModel
          altText: Each of the 12 piles holds 3 stamps.
          bars:
            - {name: Birds, parts: [{text: 3, count: 3}, {text: 3, fill: orange}]}
            - {name: Fish, parts: [{text: 3, count: 3}]}
            - {name: Boats, parts: [{text: 3, count: 5}]}
      - text: Suri has $5 \times 3 = 15$ boat stamps.
