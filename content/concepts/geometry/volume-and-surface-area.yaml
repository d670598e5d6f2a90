body: |
  **Volume** counts the unit cubes that fill a solid. **Surface area** counts the unit squares that wrap it. This box holds $4 \times 3 \times 2 = 24$ cubes, and its three pairs of faces cover $2 \times (12 + 8 + 6) = 52$ squares.

  ### Why volume is base times height

  One layer has a cube on each square of the base, and the height counts the layers. So volume is **base area times height**. That works for any **prism**, a solid whose layers all match, and for a **cylinder**, whose round base has area $\pi r^2$.

  If a cylinder has a slanted top, use its average height. The high part would just fill the low part.

  ### Two ends and a band

  Peel the side off a prism or a cylinder and it unrolls into a rectangle: the **distance around the base times the height**. Add the two ends to get the surface area.

  ### Water keeps its volume

  Pouring or reshaping never changes a volume. In a tank with upright walls, depth is volume divided by floor area, and twice the floor means half the depth.

  A fully covered block raises the level like its own **volume** of water. A standing block that sticks out takes away **floor area** instead.

  ### Cuts and coats

  A cut keeps the total volume but makes **two** new faces. A drilled hole removes two circles and adds a band inside.

  A coat 1 unit thick around a box is 6 slabs on the faces, 12 rods along the edges and 8 corner cubes. The 4 by 3 by 2 box has edges that total 36, so its coat takes $52 + 36 + 8 = 96$ cubes.
figure:
  type: panels
  altText: A box of cubes, 4 by 3 by 2, beside its six faces laid flat. Two faces have area 12, two have area 8 and two have area 6.
  panels:
    - type: cubes
      caption: 24 cubes
      heights: [[2, 2, 2, 2], [2, 2, 2, 2], [2, 2, 2, 2]]
      unit: 20
    - type: geometry
      caption: 52 squares
      shapes:
        - {rect: [2, 0, 4, 2], fill: light, label: 8}
        - {rect: [2, 2, 4, 3], fill: shade, label: 12}
        - {rect: [2, 5, 4, 2], fill: light, label: 8}
        - {rect: [2, 7, 4, 3], fill: shade, label: 12}
        - {rect: [0, 2, 2, 3], fill: cream, label: 6}
        - {rect: [6, 2, 2, 3], fill: cream, label: 6}
widget:
  type: cuboid
  length: 6
  width: 3
  height: 2
  maxSize: 6
  show: surface
  challenge:
    prompt: Pack the same 36 cubes into a box that needs less wrapping.
    success: Sides of 3, 3 and 4 need only 66 squares instead of 72. A box closer to a cube hides more faces inside.
    volume: 36
    surface: 66
recognitionCues:
  - Filling, pouring, melting or reshaping means volume.
  - Painting, wrapping or covering means surface area.
  - A water level changes when something is put in or the tank is turned.
commonMistakes:
  - Adding only the three faces that you can see.
  - Counting one new face for a cut. Both pieces get one.
  - Using a block's whole volume when part of it is above the water.
  - Multiplying lengths that are in different units, such as feet and inches.
examples:
  - gradeBand: 3-5
    stem: Two vases are shaped like boxes, with lengths in centimeters. One holds water 10 cm deep, and the other is empty. Ines pours until the water is equally deep in both. How deep is it then?
    figure:
      type: panels
      altText: A vase with a 6 by 4 floor holds water 10 deep. A vase with a 4 by 4 floor is empty.
      panels:
        - {type: solid, shape: box, size: [6, 4, 12], water: 10, unit: 11, labels: {width: 6, depth: 4, water: 10}}
        - {type: solid, shape: box, size: [4, 4, 12], unit: 11, fill: white, labels: {width: 4, depth: 4}}
    steps:
      - text: Pouring does not change the amount of water, so find its volume first. It is $6 \times 4 \times 10 = 240$ cubic centimeters.
      - text: How many cubic centimeters make a layer 1 cm deep in both vases together?
        checkpoint:
          options:
            - {text: '16', feedback: That covers only the second floor. Some water stays in the first vase.}
            - {text: '18', feedback: That adds the edges. Multiply to find the area of each floor.}
            - {text: '40', correct: true, feedback: 'The floors are $6 \times 4 = 24$ and $4 \times 4 = 16$.'}
      - text: There is enough for $240 \div 40 = 6$ layers, so the water is **6 cm** deep.
        figure:
          type: panels
          altText: Both vases hold water 6 deep.
          panels:
            - {type: solid, shape: box, size: [6, 4, 12], water: 6, unit: 11, labels: {width: 6, depth: 4, water: 6}}
            - {type: solid, shape: box, size: [4, 4, 12], water: 6, unit: 11, labels: {width: 4, depth: 4, water: 6}}
  - gradeBand: 6-8
    stem: A cooler with a 15-inch by 8-inch floor holds water 6 inches deep. Jun stands a heavy block, 5 by 6 by 12 inches, on its smallest face in the cooler. Then it tips over and lies flat. How much does the water rise when it tips?
    figure:
      type: solid
      shape: box
      size: [15, 8, 11]
      water: 6
      labels: {width: 15 in, depth: 8 in, water: 6 in}
      altText: A cooler with a 15 by 8 floor and water 6 inches deep, before the block goes in.
    steps:
      - text: The water's volume never changes. The floor is $15 \times 8 = 120$ square inches, so that volume is $120 \times 6 = 720$.
      - text: Standing up, the block sticks out and covers $5 \times 6 = 30$ square inches of floor. How deep is the water?
        checkpoint:
          options:
            - {text: 6 inches, feedback: 'The water has less floor now, so it must be deeper.'}
            - {text: 8 inches, correct: true, feedback: 'The water stands on the other 90, and $720 \div 90 = 8$.'}
            - {text: 9 inches, feedback: 'That uses the whole block, but its top is above the water.'}
      - text: Lying flat, the block is at most 6 inches tall, so it is covered. Its whole volume, $5 \times 6 \times 12 = 360$, now counts. The depth is $(720 + 360) \div 120 = 9$ inches.
        figure:
          type: panels
          altText: Seen from the front, the standing block sticks out of water 8 deep. The lying block is under water 9 deep.
          between: arrow
          panels:
            - type: geometry
              caption: 8 in deep
              shapes:
                - {rect: [0, 0, 15, 8], fill: blue, color: none}
                - {rect: [1.5, 0, 5, 12], fill: gray}
                - {line: [[0, 11], [0, 0], [15, 0], [15, 11]]}
            - type: geometry
              caption: 9 in deep
              frame: [0, 0, 15, 12]
              shapes:
                - {rect: [0, 0, 15, 9], fill: blue, color: none}
                - {rect: [1.5, 0, 12, 5], fill: gray}
                - {line: [[0, 11], [0, 0], [15, 0], [15, 11]]}
      - text: The water rises $9 - 8 = 1$ inch.
  - gradeBand: 6-8
    stem: A candle is a cylinder with radius 3 cm and height 10 cm. Rosa splits it from top to bottom into two equal halves and covers one half completely in glitter. What area does she cover?
    figure:
      type: solid
      shape: cylinder
      size: [3, 10]
      labels: {radius: 3, height: 10}
      altText: A cylinder with radius 3 and height 10.
    steps:
      - text: One piece has half of the old surface, plus the face made by the cut. The whole candle had two ends of $9\pi$ each and a band of $6\pi \times 10 = 60\pi$.
        figure:
          type: geometry
          altText: The surface of the candle laid flat, as two circles of area 9 pi and a rectangle that is 6 pi by 10.
          shapes:
            - {rect: [0, 0, 18.85, 10], fill: shade, label: 60π}
            - {circle: [3, 13], r: 3, fill: light, label: 9π}
            - {circle: [3, -3], r: 3, fill: light, label: 9π}
            - {text: 6π around, at: [11.5, 10], side: n}
            - {length: [[18.85, 0], [18.85, 10]], label: 10, side: e}
      - text: That is $78\pi$ in all, so one piece keeps $39\pi$.
      - text: What is the area of this piece's flat, newly cut face?
        checkpoint:
          options:
            - {text: '30', feedback: 'The cut runs across the whole diameter, not just the radius.'}
            - {text: '60', correct: true, feedback: It is a rectangle 6 cm wide and 10 cm tall.}
            - {text: '120', feedback: 'The cut makes two faces, but one of them belongs to the other half.'}
      - text: Rosa covers $39\pi + 60$ square centimeters.
  - gradeBand: 6-8
    stem: The front of a tissue box has an area of 60 square inches, and the top has an area of 40. The right end has a perimeter of 20 inches. What is the volume of the box?
    figure:
      type: geometry
      altText: A box whose front has area 60 and whose top has area 40.
      points: &boxPoints {a: [0, 0], b: [10, 0], c: [10, 6], d: [0, 6], e: [12.4, 2], f: [12.4, 8], g: [2.4, 8]}
      shapes:
        - {polygon: a b c d, fill: shade, label: 60}
        - {polygon: d c f g, fill: light, label: 40}
        - {polygon: b e f c, fill: cream}
    steps:
      - text: The front and the top share the long edge, so their areas compare like their other edges. Height to depth is $60:40$, or $3:2$.
      - text: Those two edges are the sides of the right end. How many inches long are they?
        checkpoint:
          options:
            - {text: 3 and 2, feedback: 'The ratio is right, but the perimeter would be only 10.'}
            - {text: 6 and 4, correct: true, feedback: The perimeter is $6 + 4 + 6 + 4 = 20$.}
            - {text: 12 and 8, feedback: 'Those add up to 20, but a perimeter uses each side twice.'}
      - text: Take the front as the base of a prism. The box is then 4 layers deep, with 60 cubes in each.
        figure:
          type: geometry
          altText: The box is 6 tall and 4 deep, and is sliced into four layers behind its front.
          points: *boxPoints
          shapes:
            - {polygon: a b c d, fill: shade, label: 60}
            - {polygon: d c f g, fill: light}
            - {polygon: b e f c, fill: cream}
            - {line: [[0.6, 6.5], [10.6, 6.5], [10.6, 0.5]], width: thin}
            - {line: [[1.2, 7], [11.2, 7], [11.2, 1]], width: thin}
            - {line: [[1.8, 7.5], [11.8, 7.5], [11.8, 1.5]], width: thin}
            - {line: b e, color: orange, width: thick, label: 4, side: se}
            - {line: e f, color: orange, width: thick, label: 6, side: e}
      - text: The volume is $60 \times 4 = 240$ cubic inches.
