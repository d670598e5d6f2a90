body: |
  To share 5 identical stars among three children, lay the stars in a row and drop in 2 **dividers**. The first child gets the left part, the second gets the middle, and the third gets the right. Counting the ways to share is now just counting rows.

  ### Why the rows count everything

  Each row shows one sharing, and each sharing makes one row. Two dividers side by side, or one at an end, mean that someone gets nothing.

  The row has $5 + 2 = 7$ positions, and any 2 can hold the dividers. That is “7 choose 2,” or $\binom{7}{2} = \frac{7 \times 6}{2} = 21$ ways. You always need **one fewer divider than shares**.

  ### Minimum shares

  Hand out the minimums first. The stars are identical, so there is only one way to do that. Then share what is left freely.

  If everyone needs **at least one**, there is a shortcut. Put the dividers in different gaps between the stars. Five stars have 4 gaps, giving $\binom{4}{2} = 6$ ways.

  ### Upper limits

  - If some stars may go **unused**, add an extra share to hold them. That takes one more divider.
  - If every share is close to its limit, share out what is **missing** instead. Three dice that total 16 are just 2 dots short of 18.
  - Otherwise ignore the limit, then subtract the sharings that break it.

  ### Find the hidden stars

  Stars can be days, empty seats, or the 2s in a power of 2. Dividers are whatever separates them. Three people in a row of seats divide the empty ones into 4 shares. People are not identical, so also multiply by their 6 orders.
figure:
  type: grid
  altText: Three rows, each with five stars and two dividers in seven positions. They show the shares 2, 1, 2, then 1, 3, 1, then 3, 0, 2.
  rows: ['ssdsdss', '_______', 'sdsssds', '_______', 'sssddss']
  legend: &starLegend {s: yellow star, d: light}
  gridLines: light
  right: ['2, 1, 2', '', '1, 3, 1', '', '3, 0, 2']
  walls:
    - [[0.12, 2.5], [0.88, 2.5]]
    - [[0.12, 4.5], [0.88, 4.5]]
    - [[2.12, 1.5], [2.88, 1.5]]
    - [[2.12, 5.5], [2.88, 5.5]]
    - [[4.12, 3.5], [4.88, 3.5]]
    - [[4.12, 4.5], [4.88, 4.5]]
widget:
  type: organizedList
  cards: '**||'
  size: 4
  challenge:
    prompt: Each dot is a coin, and the dividers split the coins among three children. Build every row, and read off who gets what.
    success: Three rows give both coins to one child, and three split them. That is $\binom{4}{2} = 6$, one for each choice of positions for the dividers.
    found: 6
recognitionCues:
  - Identical things go to different people or boxes, and only the amounts matter.
  - You count ordered lists of whole numbers with a fixed sum.
  - A row is split into parts, or objects must be spaced out along it.
commonMistakes:
  - Using as many dividers as shares. Four shares need only 3.
  - Choosing among the gaps when a share may be empty.
  - Using dividers when the things are all different, or when the boxes are identical.
  - Forgetting to check an upper limit, such as 9 for a digit.
examples:
  - gradeBand: 6-8
    stem: A keeper throws 13 identical fish to a mother seal and her three pups, Ash, Bay and Cove. The mother catches at least 4, each pup catches at least 1, and no fish is missed. In how many ways can the fish be shared?
    steps:
      - text: Dividers allow empty shares, so hand out the minimums first. Give the mother 4 fish and each pup 1. That leaves $13 - 7 = 6$ to share freely.
        figure:
          type: scene
          altText: The six fish that are left to share.
          size: 32
          rows:
            - [6 fish]
      - text: How many positions are in a row of these fish and their dividers?
        checkpoint:
          options:
            - {text: '8', feedback: 'The mother may catch more too, so there are four shares.'}
            - {text: '9', correct: true, feedback: 'Four shares need 3 dividers, and there are 6 fish.'}
            - {text: '10', feedback: Four dividers would make five shares.}
      - text: Any 3 of the 9 positions can hold the dividers. This row gives the mother 2 extra fish, Ash none, Bay 3 and Cove 1.
        figure:
          type: grid
          altText: Nine positions hold two fish, two dividers, three fish, a divider and one fish.
          rows: ['ffddfffdf']
          legend: {f: fish, d: light}
          gridLines: light
          walls: [[[0.12, 2.5], [0.88, 2.5]], [[0.12, 3.5], [0.88, 3.5]], [[0.12, 7.5], [0.88, 7.5]]]
      - text: The fish can be shared in $\binom{9}{3} = 84$ ways.
  - gradeBand: 6-8
    stem: A delivery van has four shelves, and each holds up to 9 crates. Yusuf loads 32 identical crates and notes how many are on each shelf, from top to bottom. How many different lists could he write?
    steps:
      - text: Most ways to share 32 crates would overload a shelf. But the van is nearly full, so share out the $4 \times 9 - 32 = 4$ **empty spaces** instead.
        figure:
          type: grid
          altText: Four shelves of nine spaces hold 8, 9, 7 and 8 crates. They have 1, 0, 2 and 1 empty spaces, each marked with a star.
          rows: ['########s', '#########', '#######ss', '########s']
          legend: {s: yellow star}
          right: [1, 0, 2, 1]
      - text: Every sharing of 4 empty spaces is allowed, and a shelf may get none. How many sharings are there?
        checkpoint:
          options:
            - {text: '$\binom{7}{3}$', correct: true, feedback: Four stars and 3 dividers fill 7 positions.}
            - {text: '$\binom{8}{4}$', feedback: Four shelves need only 3 dividers.}
            - {text: $4^4$, feedback: That treats the empty spaces as different. Only the number on each shelf matters.}
      - text: Each sharing of the spaces gives exactly one list of crates. Yusuf could write $\binom{7}{3} = 35$ lists.
        figure:
          type: grid
          altText: A star, two dividers, two stars, a divider and a star stand for 8, 9, 7 and 8 crates.
          rows: ['sddssds']
          legend: *starLegend
          gridLines: light
          right: ['8, 9, 7, 8']
          walls: [[[0.12, 1.5], [0.88, 1.5]], [[0.12, 2.5], [0.88, 2.5]], [[0.12, 5.5], [0.88, 5.5]]]
  - gradeBand: 6-8
    stem: Lina plans 14 days of training, with 11 running days and 3 rest days. Each rest day must come right after at least two running days in a row. How many plans are possible?
    steps:
      - text: The running days are the stars, and the rest days are the dividers. Three rest days split the runs into four stretches.
        figure:
          type: barModel
          altText: One plan of 14 days. Three black rest days split the running days into stretches of 3, 2, 4 and 2.
          bars:
            - parts: [{count: 3, fill: yellow}, {fill: black}, {count: 2, fill: yellow}, {fill: black}, {count: 4, fill: yellow}, {fill: black}, {count: 2, fill: yellow}]
              braces:
                - {text: 1st, from: 0, to: 3}
                - {text: 2nd, from: 4, to: 6}
                - {text: 3rd, from: 7, to: 11}
                - {text: 4th, from: 12, to: 14}
      - text: Give each stretch its minimum. How many running days are left to share freely?
        checkpoint:
          options:
            - {text: '3', feedback: 'No rest day follows the fourth stretch, so it does not need two runs.'}
            - {text: '4', feedback: 'The plan may end with a rest day, so the fourth stretch can be empty.'}
            - {text: '5', correct: true, feedback: 'Only the first three stretches need 2 each, and $11 - 6 = 5$.'}
      - text: Those 5 days and the 3 dividers fill 8 positions. The rest days are all alike, so their order adds nothing.
      - text: There are $\binom{8}{3} = 56$ plans.
  - gradeBand: 6-8
    stem: A game gives Noa 7 points to spend on speed, strength and magic. Each skill can take 0 to 4 whole points, and she may save any points for later. In how many ways can she set the three skills?
    steps:
      - text: The total spent is not fixed, so add a fourth share for the saved points. Ignoring the limit, 7 stars and 3 dividers give $\binom{10}{3} = 120$ ways.
        figure:
          type: table
          altText: One sharing gives 2 stars to speed, 1 to strength and 2 to magic, and saves 2.
          header: column
          rows:
            - [Speed, {shape: star, count: 2}]
            - [Strength, {shape: star}]
            - [Magic, {shape: star, count: 2}]
            - [Saved, {shape: star, count: 2}]
      - text: Now count the ways in which speed breaks the limit. Give it 5 points first. The other 2 go to any of the four shares, in $\binom{5}{3} = 10$ ways.
      - text: How many of the 120 ways break a limit?
        checkpoint:
          options:
            - {text: '10', feedback: Strength or magic could be the one that goes over.}
            - {text: '30', correct: true, feedback: 'Each skill goes over in 10 ways. With only 7 points, two skills cannot both go over, so none is counted twice.'}
            - {text: '40', feedback: The saved share has no limit.}
      - text: Noa can set the skills in $120 - 30 = 90$ ways.
