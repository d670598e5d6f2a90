body: |
  Five friends all shake hands with one another. Each friend shakes 4 hands, which suggests $5 \times 4 = 20$. But every handshake belongs to two people, so there are only $20 \div 2 = 10$.

  ### Why you halve

  Draw each handshake as a line. Counting person by person counts the **ends** of the lines, and every line has two ends.

  So when everyone meets everyone, multiply the number of people by one less, and halve. Halving also works when people have different numbers of lines. Add up all the ends and divide by 2.

  ### One newcomer at a time

  Let the friends arrive in turn. Each greets only those who are already there, so nothing is counted twice. The second friend shakes 1 hand, the third shakes 2, and so on.

  $$1 + 2 + 3 + 4 = 10$$

  A sixth friend would add 5 more.

  ### When only some pairs count

  - Between **two groups**, multiply and do not halve. Three cats and 4 dogs make $3 \times 4 = 12$ cat-and-dog pairs.
  - If a few pairs are left out, subtract them. A hexagon's 6 corners make 15 pairs, and 6 of those are sides. The other 9 are **diagonals**.

  ### Count one total in two ways

  Let every pair of the five friends race once, with no ties. Each of the 10 races has one winner, so the friends' wins add up to 10.

  Now weigh every pair together. Each friend is on the scale 4 times, so the readings add up to 4 times the weight of all five.
figure:
  type: graph
  altText: Five friends in a ring, with a line between every two. The four lines of the top friend are highlighted.
  nodes:
    A: {at: [0, 2], object: girl-medium}
    B: {at: [1.9, 0.62], object: boy-dark}
    C: {at: [1.18, -1.62], object: girl-light}
    D: {at: [-1.18, -1.62], object: boy-medium}
    E: {at: [-1.9, 0.62], object: girl-dark}
  edges:
    - [B, C]
    - [B, D]
    - [B, E]
    - [C, D]
    - [C, E]
    - [D, E]
    - {from: A, to: B, highlight: true}
    - {from: A, to: C, highlight: true}
    - {from: A, to: D, highlight: true}
    - {from: A, to: E, highlight: true}
widget:
  type: pairGraph
  count: 4
  showRule: true
  challenge:
    prompt: Four people make 6 handshakes. How many people make 28?
    success: Twice the people make more than four times the handshakes. Each of the 8 shakes 7 hands, and $8 \times 7 \div 2 = 28$.
    result: 28
recognitionCues:
  - Every two people shake hands, or every team plays every other team.
  - Lines, roads or strings each join two points.
  - You pick two things, and their order does not matter.
commonMistakes:
  - Forgetting to halve. Ana with Ben is the same pair as Ben with Ana.
  - Pairing someone with themselves. In a group of 8, each has 7 partners.
  - Halving the pairs between two separate groups, which were counted only once.
examples:
  - gradeBand: 3-5
    stem: Four parrots and three owls share a tree. Every two birds have one chat, except that the sleepy owls never chat with each other. How many chats are there?
    figure:
      type: graph
      altText: Four parrots above three owls.
      nodes: &birds
        A: {at: [0, 2.2], object: parrot}
        B: {at: [1.3, 3.5], object: parrot}
        C: {at: [3.3, 3.5], object: parrot}
        D: {at: [4.6, 2.2], object: parrot}
        P: {at: [0.7, 0], object: owl}
        Q: {at: [2.3, 0], object: owl}
        R: {at: [3.9, 0], object: owl}
    steps:
      - text: A chat is between two parrots, or between a parrot and an owl. The two kinds are counted differently, so take one at a time.
      - text: Each of the 4 parrots chats with 3 other parrots. That counts every chat from both ends, so there are $4 \times 3 \div 2 = 6$.
        figure:
          type: graph
          altText: Six lines join the four parrots to one another.
          nodes: *birds
          edges: [[A, B], [A, C], [A, D], [B, C], [B, D], [C, D]]
      - text: Here are the chats of one owl. How many parrot-and-owl chats are there in all?
        figure:
          type: graph
          altText: Four highlighted lines join one of the three owls to the four parrots.
          nodes: *birds
          edges:
            - {from: Q, to: A, highlight: true}
            - {from: Q, to: B, highlight: true}
            - {from: Q, to: C, highlight: true}
            - {from: Q, to: D, highlight: true}
        checkpoint:
          options:
            - {text: '6', feedback: 'Counting owl by owl meets each chat just once, so do not halve.'}
            - {text: '7', feedback: That counts the birds. Each of the 3 owls has 4 chats.}
            - {text: '12', correct: true, feedback: Three owls have 4 chats each.}
      - text: There are $6 + 12 = 18$ chats.
  - gradeBand: 3-5
    stem: Six friends play checkers, and every two play one game. The winner gets 3 stickers and the loser gets 1. In a tie, each gets 2. The table shows what five of them earn. How many stickers does Fay earn?
    figure:
      type: table
      altText: Ali earns 13 stickers, Bea 12, Cal 10, Dov 9 and Eve 8. Fay's number is unknown.
      rows:
        - [Ali, Bea, Cal, Dov, Eve, Fay]
        - [13, 12, 10, 9, 8, {text: '?', fill: yellow}]
    steps:
      - text: We cannot tell who beat whom. But every game hands out 4 stickers, however it ends. So count the games.
      - text: How many games are played?
        checkpoint:
          options:
            - {text: '15', correct: true, feedback: 'Each friend plays 5 games, and $6 \times 5 \div 2 = 15$.'}
            - {text: '30', feedback: That counts Ali against Bea and Bea against Ali as two games.}
            - {text: '36', feedback: 'Each friend has only 5 opponents, and every game is shared by two friends.'}
      - text: The games hand out $15 \times 4 = 60$ stickers. The other five friends have $13 + 12 + 10 + 9 + 8 = 52$ of them.
      - text: Fay earns $60 - 52 = 8$ stickers.
  - gradeBand: 6-8
    stem: An airline serves 12 islands. Each of its routes links two islands directly, in both directions. Three of the islands have a route to every other island. Each of the rest has exactly 5 routes. How many pairs of islands have no direct route?
    steps:
      - text: Count all the pairs, then remove those with a route. Twelve islands make $\frac{12 \times 11}{2} = 66$ pairs.
      - text: There is no need for a map. Three islands have 11 routes each, and the other nine have 5. Adding island by island gives $3 \times 11 + 9 \times 5 = 78$.
      - text: How many routes does the airline have?
        checkpoint:
          options:
            - {text: '39', correct: true, feedback: Each route was counted at both of its ends.}
            - {text: '75', feedback: 'Every route was counted twice, not only the 3 among the busiest islands.'}
            - {text: '78', feedback: That is more than the 66 pairs. It counts the ends of the routes.}
      - text: So $66 - 39 = 27$ pairs of islands have no direct route.
  - gradeBand: 6-8
    stem: A music camp has 10 singers, and every song in its concert is sung by 4 of them. Every two singers share exactly 2 songs. How many songs are in the concert?
    steps:
      - text: Working out who sings each song would be hard. Instead, imagine that after each song, every two of its singers bump fists. Count the bumps in two ways.
      - text: The camp has $\frac{10 \times 9}{2} = 45$ pairs of singers. Each pair bumps twice, making 90 bumps.
      - text: Now count song by song. How many bumps follow one song?
        figure:
          type: graph
          altText: The four singers of one song.
          nodes: &singers
            A: {at: [0, 1], object: girl-dark}
            B: {at: [2, 1], object: boy-light}
            C: {at: [2, 0], object: girl-medium}
            D: {at: [0, 0], object: boy-medium}
        checkpoint:
          options:
            - {text: '2', feedback: 'Four singers can split into 2 pairs, but here every two of them bump.'}
            - {text: '6', correct: true, feedback: Four singers make $4 \times 3 \div 2 = 6$ pairs.}
            - {text: '12', feedback: That counts each bump once for each of its two singers.}
      - text: Both ways count the same bumps, so the concert has $90 \div 6 = 15$ songs.
        figure:
          type: graph
          altText: The four singers of one song, joined by six lines.
          nodes: *singers
          edges: [[A, B], [A, C], [A, D], [B, C], [B, D], [C, D]]
