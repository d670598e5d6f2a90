body: |
  A **graph** is a set of dots joined by lines, like towns and roads. Only the connections matter, so these two drawings are the same graph. To match them up, count the lines at each dot: that number is its **degree**.

  ### Why odd dots matter

  Passing through a dot uses two lines, one in and one out. So if a trip uses every **line** exactly once, only its first and last dots can have an odd degree.

  A round trip through every **dot** once needs two lines at each. If a dot has only two, draw both first.

  ### Loops

  In the first picture, A, B and C form a **loop**. Cut one of its lines, and there is still a way around. One-way streets that circle a loop still let you reach all its dots.

  The line from C to D is in no loop. Every trip between its two sides must cross it.

  ### Best routes

  Write 0 at the start and work outward, nearest dot first. Label each dot with the **smallest total** that reaches it. Forget slower ways to that dot, because they can never help later.

  For a heavy truck, erase the weakest roads one by one. The road whose loss first cuts off the trip sets the weight limit.

  ### Coloring

  Suppose joined dots need different colors. If A is red and B is blue, C needs a third color.

  Two colors are enough unless some loop has an odd number of dots. With two colors, every step switches color. So after an even number of steps, you are back on your starting color.
figure:
  type: panels
  altText: Two drawings of one graph. In both, A, B and C form a loop, and D is joined only to C. Dot C has three lines and is highlighted.
  between: '='
  panels:
    - type: graph
      nodes: {A: [0, 2], B: [2, 0], C: {at: [2, 2], text: C, fill: yellow}, D: [0, 0]}
      edges: &sameEdges [[A, B], [B, C], [A, C], [C, D]]
    - type: graph
      nodes: {A: [0, 0], B: [2, 0], C: {at: [1, 1.2], text: C, fill: yellow}, D: [1, 2.7]}
      edges: *sameEdges
widget:
  type: routeGraph
  nodes: {A: [0, 2], B: [2, 2], C: [4, 2], D: [0, 0], E: [2, 0], F: [4, 0]}
  edges: [[A, B], [B, C], [A, D], [B, D], [B, E], [C, E], [C, F], [D, E], [E, F]]
  showDegrees: true
  challenge:
    prompt: Travel along every line exactly once. Only two starting dots work, so look at the degrees.
    success: Your trip ran between C and D, the two odd dots. At every other dot, each way in was paired with a way out.
    allEdges: true
recognitionCues:
  - Places are joined by roads, bridges, ferries or threads.
  - The problem asks for the best route, or a trip that uses everything once.
  - Neighbors must get different colors or go in different groups.
commonMistakes:
  - Treating a spot where two lines cross as a dot.
  - Picking the route that looks shortest or has the fewest roads, without adding.
  - Mixing up "every line once" and "every dot once."
  - Going the wrong way along an arrow.
examples:
  - gradeBand: 3-5
    stem: A pet shop has six fish. A line joins two fish that fight, so they cannot share a tank. What is the least number of tanks the shop needs?
    figure:
      type: graph
      altText: Fish A, B, C, D and E are joined in a loop. Fish F, in the middle, is joined to A and C.
      nodes: {A: [1.8, 3], B: [3.6, 1.9], C: [2.9, 0], D: [0.7, 0], E: [0, 1.9], F: [1.7, 1.3]}
      edges: &fights [[A, B], [B, C], [C, D], [D, E], [E, A], [A, F], [C, F]]
    steps:
      - text: Think of each tank as a color, and try just two. Make A black. Going around the loop, B must be yellow, C black and D yellow.
        figure:
          type: graph
          altText: A and C are black. B and D are yellow. E and F have no color yet.
          nodes:
            A: &fishA {at: [1.8, 3], text: A, fill: black}
            B: &fishB {at: [3.6, 1.9], text: B, fill: yellow}
            C: &fishC {at: [2.9, 0], text: C, fill: black}
            D: &fishD {at: [0.7, 0], text: D, fill: yellow}
            E: [0, 1.9]
            F: [1.7, 1.3]
          edges: *fights
      - text: Which tank can fish E go in?
        checkpoint:
          options:
            - {text: The black tank, feedback: 'E fights with A, who is in the black tank.'}
            - {text: The yellow tank, feedback: 'E fights with D, who is in the yellow tank.'}
            - {text: Neither one, correct: true, feedback: Two colors cannot take turns around a loop of five.}
      - text: So E needs a third tank. Fish F fights only with A and C, so it can join B and D. The shop needs **3** tanks.
        figure:
          type: graph
          altText: A and C are black. B, D and F are yellow. E is a blue square.
          nodes: {A: *fishA, B: *fishB, C: *fishC, D: *fishD, E: {at: [0, 1.9], text: E, fill: blue, outline: square}, F: {at: [1.7, 1.3], text: F, fill: yellow}}
          edges: *fights
  - gradeBand: 3-5
    stem: A parade must start at B, march along every street exactly once, and finish at E. That cannot be done until the town builds one new street. Which two corners should it join?
    figure:
      type: graph
      altText: Corners A to F are joined in a loop. Two more streets join B to F and C to E.
      nodes: {A: [0, 1], B: [1.1, 2], C: [3, 2], D: [4.1, 1], E: [3, 0], F: [1.1, 0]}
      edges: &streets [[A, B], [B, C], [C, D], [D, E], [E, F], [F, A], [B, F], [C, E]]
    steps:
      - text: Marching through a corner uses its streets in pairs, one in and one out. So count the streets at each corner. Four corners are odd.
        figure:
          type: graph
          altText: A and D have 2 streets each. B, C, E and F have 3 each and are highlighted.
          nodes:
            A: {at: [0, 1], text: A, label: 2}
            B: {at: [1.1, 2], text: B, label: 3, fill: yellow}
            C: {at: [3, 2], text: C, label: 3, fill: yellow}
            D: {at: [4.1, 1], text: D, label: 2}
            E: {at: [3, 0], text: E, label: 3, fill: yellow}
            F: {at: [1.1, 0], text: F, label: 3, fill: yellow}
          edges: *streets
      - text: Which corners have to become even?
        checkpoint:
          options:
            - {text: C and F, correct: true, feedback: The parade only passes through them.}
            - {text: B and E, feedback: 'Those should stay odd. The first street out of B and the last street into E have no partner.'}
            - {text: All four, feedback: That is for a trip that ends where it starts. This one does not.}
      - text: A new street adds 1 at each of its ends, so it should join **C and F**. One route is B, A, F, B, C, D, E, C, F, E.
        figure:
          type: graph
          altText: A new street joins C and F, which now have 4 streets each. Only B and E are odd.
          nodes:
            A: {at: [0, 1], text: A, label: 2}
            B: {at: [1.1, 2], text: B, label: 3, fill: yellow}
            C: {at: [3, 2], text: C, label: 4}
            D: {at: [4.1, 1], text: D, label: 2}
            E: {at: [3, 0], text: E, label: 3, fill: yellow}
            F: {at: [1.1, 0], text: F, label: 4}
          edges: [[A, B], [B, C], [C, D], [D, E], [E, F], [F, A], [B, F], [C, E], {from: C, to: F, highlight: true}]
  - gradeBand: 6-8
    stem: The map, not to scale, shows how many minutes a mole needs for each tunnel. What is the least number of minutes it needs to get from S to T?
    figure:
      type: graph
      altText: Tunnel times are S to A 2, S to B 6, A to B 3, A to C 8, B to C 4, B to D 2, C to D 1, C to T 3 and D to T 6.
      nodes: {S: [0, 1], A: [1.2, 2], B: [1.2, 0], C: [3.2, 2], D: [3.2, 0], T: [4.4, 1]}
      edges: &tunnels [[S, A, 2], [S, B, 6], [A, B, 3], [A, C, 8], [B, C, 4], [B, D, 2], [C, D, 1], [C, T, 3], [D, T, 6]]
    steps:
      - text: Instead of listing whole routes, find the best time to each dot, nearest first. A takes 2 minutes.
      - text: B takes $2 + 3 = 5$ through A, which beats the direct 6. The next nearest is D, at $5 + 2 = 7$.
        figure:
          type: graph
          altText: The best times so far are 2 minutes at A, 5 at B and 7 at D.
          nodes:
            S: &moleStart {at: [0, 1], text: S, fill: yellow}
            A: &timeA {at: [1.2, 2], text: A, label: 2 min, fill: yellow}
            B: &timeB {at: [1.2, 0], text: B, label: 5 min, fill: yellow}
            C: [3.2, 2]
            D: &timeD {at: [3.2, 0], text: D, label: 7 min, fill: yellow}
            T: [4.4, 1]
          edges: *tunnels
      - text: The mole can reach C from A, B or D. What is its best time to C?
        checkpoint:
          options:
            - {text: 8 minutes, correct: true, feedback: 'Through D it takes $7 + 1 = 8$.'}
            - {text: 9 minutes, feedback: 'That is straight from B. The way around through D is quicker.'}
            - {text: 10 minutes, feedback: 'That is straight from A. It has few tunnels, but one is slow.'}
      - text: T takes $7 + 6 = 13$ from D, or $8 + 3 = 11$ from C. The least time is **11 minutes**.
        figure:
          type: graph
          altText: The route from S through A, B, D and C to T is highlighted.
          nodes: {S: *moleStart, A: *timeA, B: *timeB, C: {at: [3.2, 2], text: C, label: 8 min, fill: yellow}, D: *timeD, T: {at: [4.4, 1], text: T, fill: yellow}}
          edges:
            - {from: S, to: A, text: 2, highlight: true}
            - {from: A, to: B, text: 3, highlight: true}
            - {from: B, to: D, text: 2, highlight: true}
            - {from: C, to: D, text: 1, highlight: true}
            - {from: C, to: T, text: 3, highlight: true}
            - [S, B, 6]
            - [A, C, 8]
            - [B, C, 4]
            - [D, T, 6]
  - gradeBand: 6-8
    stem: Eight treetop platforms are joined by rope bridges. Yara may start on any platform, but she may never return to one she has visited. What is the greatest number of platforms she can visit?
    figure:
      type: graph
      altText: A is joined to B and E. C is joined to B and F. D is joined to B, E and F. G and H are each joined to E and F.
      nodes: {A: [0, 3.2], B: [2, 3.2], C: [4, 3.2], D: [2, 2], E: [0, 1], F: [4, 1], G: [2, 1], H: [2, 0]}
      edges: &bridges [[A, B], [B, C], [A, E], [C, F], [B, D], [D, E], [D, F], [E, G], [G, F], [E, H], [H, F]]
    steps:
      - text: A few failed tries do not prove that she must miss a platform, but a coloring can. Color B, E and F black. Every bridge now joins a black platform to a white one.
        figure:
          type: graph
          altText: B, E and F are black. A, C, D, G and H are white.
          nodes: &coloredPlatforms
            A: {at: [0, 3.2], text: A, fill: white}
            B: {at: [2, 3.2], text: B, fill: black}
            C: {at: [4, 3.2], text: C, fill: white}
            D: {at: [2, 2], text: D, fill: white}
            E: {at: [0, 1], text: E, fill: black}
            F: {at: [4, 1], text: F, fill: black}
            G: {at: [2, 1], text: G, fill: white}
            H: {at: [2, 0], text: H, fill: white}
          edges: *bridges
      - text: Her colors must alternate, and only 3 platforms are black. At most how many white ones can she visit?
        checkpoint:
          options:
            - {text: '3', feedback: She can both start and finish on white.}
            - {text: '4', correct: true, feedback: The 3 black platforms fill the gaps between 4 white ones.}
            - {text: '5', feedback: Five white platforms would need 4 black ones between them.}
      - text: So she visits at most $3 + 4 = 7$. The route A, B, C, F, G, E, H does that, so the answer is **7**.
        figure:
          type: graph
          altText: The route A, B, C, F, G, E, H is highlighted. It misses only D.
          nodes: *coloredPlatforms
          edges:
            - {from: A, to: B, highlight: true, arrow: true}
            - {from: B, to: C, highlight: true, arrow: true}
            - {from: C, to: F, highlight: true, arrow: true}
            - {from: F, to: G, highlight: true, arrow: true}
            - {from: G, to: E, highlight: true, arrow: true}
            - {from: E, to: H, highlight: true, arrow: true}
            - [A, E]
            - [B, D]
            - [D, E]
            - [D, F]
            - [H, F]
