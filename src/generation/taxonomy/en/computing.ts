import type { SubjectTaxonomy } from '../Taxonomy';

export const COMPUTING: SubjectTaxonomy = `
(part of a computer system): hardware, software, firmware, data
computer: supercomputer, mainframe, minicomputer, desktop computer=desktop, laptop, tablet, smartphone, server
(early computer): ENIAC, Colossus, UNIVAC, EDVAC, EDSAC, Analytical Engine, Difference Engine, Z3, Harvard Mark I
(switching technology): vacuum tube, transistor, integrated circuit=microchip, relay
(computer component): central processing unit=CPU=processor, memory, motherboard, hard drive=hard disk=hard disk drive=HDD, graphics processing unit=GPU, power supply, network card=network interface card=NIC, sound card
(part of a processor): arithmetic logic unit=ALU, control unit, register, cache, clock
register: program counter, accumulator, memory address register=MAR, memory data register=MDR, instruction register, stack pointer
bus: address bus, data bus, control bus
(step of the instruction cycle): fetch, decode, execute
computer architecture: von Neumann architecture, Harvard architecture
(instruction set style): RISC=reduced instruction set computer, CISC=complex instruction set computer
(processor performance factor): clock speed, cache size, number of cores, word length
memory: RAM=random access memory=random-access memory, ROM=read-only memory, cache, virtual memory, flash memory
RAM: SRAM=static RAM, DRAM=dynamic RAM
storage: primary storage=main memory, secondary storage
storage device: hard drive=hard disk=HDD, solid-state drive=solid state drive=SSD, optical disc, magnetic tape, floppy disk, USB flash drive=flash drive, memory card, punched card=punch card
optical disc: CD, DVD, Blu-ray
device: input device, output device, storage device
input device: keyboard, mouse, scanner, microphone, webcam, touchscreen, joystick, touchpad
output device: monitor, printer, speaker, projector, headphones, plotter
unit of information: bit, nibble, byte, kilobyte=KB, megabyte=MB, gigabyte=GB, terabyte=TB, petabyte
number system=numeral system: binary, decimal=denary, hexadecimal=hex, octal
(signed number representation): two's complement, one's complement, sign and magnitude
(part of a floating-point number): sign bit, exponent, mantissa=significand
character encoding: ASCII, Unicode, EBCDIC, Morse code
compression: lossy compression, lossless compression
(compression algorithm): run-length encoding=RLE, Huffman coding, LZW, arithmetic coding
graphics: bitmap graphics=raster graphics, vector graphics
(digital media parameter): resolution, color depth=colour depth=bit depth, sample rate=sampling rate, bit rate, frame rate
file format: JPEG=JPG, PNG, GIF, PDF, MP3, MP4, WAV, SVG, ZIP
(data format): XML, JSON, CSV, YAML
logic gate: AND gate, OR gate, NOT gate=inverter, NAND gate, NOR gate, XOR gate, XNOR gate
digital circuit: adder, multiplexer, decoder, flip-flop, counter, shift register
software: system software, application software, middleware
system software: operating system=OS, device driver, utility software=utility program, bootloader
application software: word processor, spreadsheet, web browser=browser, email client, presentation software, media player, video game
software: open-source software=open source software, proprietary software, shareware, freeware
operating system=OS: Windows=Microsoft Windows, macOS=Mac OS, Linux, Unix=UNIX, Android, iOS, MS-DOS, ChromeOS
(part of an operating system): kernel, shell, file system, scheduler, device driver
(operating system function): memory management, process management, file management, device management, user management
user interface: graphical user interface=GUI, command-line interface=command line interface=CLI, menu-driven interface, voice interface
(interface element): window, icon, menu, pointer, button, toolbar, dialog box
(unit of execution): process, thread, coroutine
scheduling algorithm: round robin=round-robin, first come first served=FCFS, shortest job first=SJF, priority scheduling, multilevel feedback queue
(memory management technique): paging, segmentation, swapping, garbage collection
(concurrency problem): deadlock, race condition, starvation, livelock
synchronization primitive: mutex, semaphore, condition variable, barrier
programming language: Python, Java, C, C++, C#, JavaScript, Ruby, PHP, Go, Rust, Swift, Kotlin, Fortran=FORTRAN, COBOL, Lisp=LISP, Pascal, BASIC, Haskell, Prolog, Perl, Smalltalk, ALGOL
(language level): machine code=machine language, assembly language, high-level language, bytecode
(web language): HTML=Hypertext Markup Language, CSS=Cascading Style Sheets, JavaScript, XML, PHP, SQL
programming paradigm: procedural programming, object-oriented programming=OOP, functional programming, logic programming, event-driven programming
programming paradigm: imperative programming, declarative programming
(programming tool): compiler, interpreter, assembler, linker, loader, debugger, text editor
(stage of compilation): lexical analysis, syntax analysis=parsing, semantic analysis, optimization=optimisation, code generation
(kind of token): keyword, identifier, literal, operator, comment
(program element): variable, constant, function, class, loop, expression
(control structure): sequence, selection, iteration, recursion
(control statement): if statement, for loop, while loop, switch statement, break statement, return statement
loop: for loop, while loop, do-while loop
variable: local variable, global variable, instance variable, class variable
(parameter passing): pass by value=call by value, pass by reference=call by reference
(part of a recursive function): base case, recursive case
data type: integer=int, floating-point number=float, string, Boolean=boolean=bool, character=char, array, pointer
operator: arithmetic operator, comparison operator=relational operator, logical operator=Boolean operator, assignment operator, bitwise operator
(typing discipline): static typing, dynamic typing
(principle of object orientation): encapsulation, inheritance, polymorphism, abstraction
(object-oriented construct): class, object=instance, method, attribute, interface
(class in a hierarchy): superclass=parent class=base class, subclass=child class=derived class
method: constructor, destructor, getter=accessor, setter=mutator
design pattern: singleton, factory method, observer, decorator, adapter, iterator, model-view-controller=MVC
programming error: syntax error, logic error=semantic error, runtime error=run-time error
data structure: array, linked list, stack, queue, tree, graph, hash table=hash map, heap
(built-in collection): list, tuple, dictionary, set, string
tree: binary search tree=BST, B-tree, trie, heap
(node of a tree): root, leaf, parent, child, sibling
tree traversal: preorder traversal=pre-order traversal, inorder traversal=in-order traversal, postorder traversal=post-order traversal, level-order traversal
(collection operation): push, pop, peek, enqueue, dequeue
(graph representation): adjacency matrix, adjacency list, edge list
sorting algorithm: bubble sort, insertion sort, selection sort, merge sort=mergesort, quicksort=quick sort, heapsort=heap sort, radix sort, counting sort
search algorithm: linear search=sequential search, binary search, breadth-first search=BFS, depth-first search=DFS
graph algorithm: Dijkstra's algorithm, Bellman-Ford algorithm, Prim's algorithm, Kruskal's algorithm, Floyd-Warshall algorithm, topological sort
(algorithm design technique): divide and conquer=divide-and-conquer, dynamic programming, greedy algorithm, backtracking, brute force, branch and bound
(algorithm notation): pseudocode, flowchart, source code, structure diagram
(computational thinking skill): decomposition, abstraction, pattern recognition, algorithmic thinking
complexity: time complexity, space complexity
(case in algorithm analysis): best case, worst case, average case
(order of growth): constant time, logarithmic time, linear time, quadratic time, exponential time
(model of computation): Turing machine, finite-state machine=finite state machine=finite automaton, pushdown automaton, lambda calculus, cellular automaton
(computational problem): halting problem, traveling salesman problem=travelling salesman problem, knapsack problem, Boolean satisfiability problem, shortest path problem
(phase of software development): requirements analysis, design, implementation, testing, deployment, maintenance
(development methodology): waterfall model=waterfall, agile=agile development, spiral model, rapid application development=RAD, V-model
agile: Scrum, Kanban, extreme programming=XP
testing=software testing: unit testing, integration testing, system testing, acceptance testing, regression testing
testing: black-box testing=black box testing, white-box testing=white box testing
test data: normal data, boundary data, erroneous data=invalid data
(software quality): reliability, usability, maintainability, portability, scalability, security, performance
requirement: functional requirement, non-functional requirement=nonfunctional requirement
database: relational database, hierarchical database, graph database, document database, flat-file database, object-oriented database
(database element): table, record=row, field=column, index, query, view
key: primary key, foreign key, secondary key, composite key
(relationship cardinality): one-to-one relationship, one-to-many relationship, many-to-many relationship
normal form: first normal form=1NF, second normal form=2NF, third normal form=3NF, Boyce-Codd normal form=BCNF
(SQL command): SELECT, INSERT, UPDATE, DELETE, CREATE, DROP
(transaction property): atomicity, consistency, isolation, durability
database management system=DBMS: MySQL, PostgreSQL, Oracle Database, SQL Server, SQLite, MongoDB, Microsoft Access
(level of the knowledge pyramid): data, information, knowledge, wisdom
(dimension of big data): volume, velocity, variety, veracity
network=computer network: local area network=LAN, wide area network=WAN, personal area network=PAN, metropolitan area network=MAN, virtual private network=VPN
(network by access): internet=Internet, intranet, extranet
network topology: star topology, bus topology, ring topology, mesh topology, tree topology
(network model): client-server model, peer-to-peer network=P2P
network device: router, switch, hub, modem, gateway, bridge, repeater, access point, firewall
transmission medium: twisted pair, coaxial cable, optical fiber=optical fibre=fiber-optic cable=fibre-optic cable, radio wave
(connection technology): Wi-Fi=WiFi, Bluetooth, Ethernet, USB, NFC, DSL
(switching method): packet switching, circuit switching
(network performance measure): bandwidth, latency, throughput, jitter, packet loss
(network layer): physical layer, data link layer=link layer, network layer=internet layer, transport layer, session layer, presentation layer, application layer
protocol=network protocol: TCP=Transmission Control Protocol, UDP=User Datagram Protocol, IP=Internet Protocol, HTTP=Hypertext Transfer Protocol, FTP=File Transfer Protocol, SMTP, IMAP, POP3, DNS=Domain Name System, DHCP, SSH, TLS
IP=Internet Protocol: IPv4, IPv6
(network identifier): IP address, MAC address, URL, domain name, port number
(internet service): email=e-mail, World Wide Web=web, instant messaging, file sharing, streaming, VoIP
web browser: Chrome=Google Chrome, Firefox, Safari, Internet Explorer, Microsoft Edge, Netscape Navigator, Mosaic
(cloud service model): software as a service=SaaS, platform as a service=PaaS, infrastructure as a service=IaaS
(cloud deployment): public cloud, private cloud, hybrid cloud
technology company: Apple, Microsoft, Google, IBM, Intel, Amazon, Oracle, Samsung, Nvidia, Hewlett-Packard=HP, Xerox
(security goal): confidentiality, integrity, availability, non-repudiation
(access control step): identification, authentication, authorization=authorisation, auditing
malware: virus=computer virus, worm, Trojan horse=Trojan, ransomware, spyware, adware, rootkit
cyberattack: phishing, denial-of-service attack=denial of service attack=DoS attack, SQL injection, brute-force attack=brute force attack, man-in-the-middle attack, cross-site scripting=XSS, pharming
(security measure): firewall, encryption, antivirus software, password, backup, biometrics, penetration testing
encryption: symmetric encryption=symmetric-key encryption, asymmetric encryption=public-key encryption=public-key cryptography
(cryptographic item): plaintext, ciphertext, public key, private key, digital signature, digital certificate
cipher: AES=Advanced Encryption Standard, DES=Data Encryption Standard, RSA, Caesar cipher, Vigenère cipher, one-time pad
(error detection method): parity bit, checksum, check digit, cyclic redundancy check=CRC
artificial intelligence=AI: machine learning, natural language processing=NLP, computer vision, expert system, automated planning
machine learning: supervised learning, unsupervised learning, reinforcement learning, semi-supervised learning
(machine learning task): classification, regression, clustering, dimensionality reduction, anomaly detection
(machine learning model): neural network=artificial neural network, decision tree, support vector machine=SVM, random forest, linear regression, logistic regression, naive Bayes, k-nearest neighbors=k-nearest neighbours
neural network: convolutional neural network=CNN, recurrent neural network=RNN, transformer, perceptron, autoencoder, generative adversarial network=GAN
(neural network layer): input layer, hidden layer, output layer
(data split): training set=training data, validation set, test set
(fitting problem): overfitting, underfitting
(emerging technology): artificial intelligence=AI, blockchain, cloud computing, Internet of Things=IoT, virtual reality=VR, augmented reality=AR, quantum computing, 3D printing
(addressing mode): immediate addressing, direct addressing, indirect addressing, indexed addressing, relative addressing
(part of an instruction): opcode, operand, addressing mode
(instruction set): x86, ARM, MIPS, RISC-V, PowerPC
(pipeline hazard): data hazard, control hazard, structural hazard
(cache level): L1 cache, L2 cache, L3 cache
(process memory region): stack, heap, code segment, data segment
(page replacement policy): first in first out=FIFO, least recently used=LRU, least frequently used=LFU, clock algorithm
file system: FAT32, NTFS, ext4, APFS, ZFS
Linux distribution: Ubuntu, Debian, Fedora, Red Hat Enterprise Linux, Arch Linux
backup: full backup, incremental backup, differential backup
(processing mode): batch processing, real-time processing, time-sharing, distributed processing
(transmission mode): simplex, half-duplex, full-duplex
transmission: serial transmission, parallel transmission
(delivery scheme): unicast, multicast, broadcast, anycast
(part of a packet): header, payload, trailer
routing protocol: BGP, OSPF, RIP, EIGRP
server: web server, file server, mail server, proxy server, database server, print server
(HTTP method): GET, POST, PUT, DELETE, PATCH
(application tier): front end=frontend, back end=backend, database
(CSS box layer): margin, border, padding, content
(version control operation): commit, branch, merge, clone, push, pull
(UML diagram): class diagram, use case diagram, sequence diagram, activity diagram, state diagram
(software maintenance): corrective maintenance, adaptive maintenance, perfective maintenance, preventive maintenance
(system changeover): direct changeover, parallel running, phased implementation, pilot running
(validation check): range check, length check, presence check, type check, format check
(modularity measure): coupling, cohesion
(method redefinition): overloading, overriding
join: inner join, left join, right join, full outer join, cross join
(element of an ER model): entity, attribute, relationship
linked list: singly linked list, doubly linked list, circular linked list
binary search tree: AVL tree, red-black tree, splay tree
(expression notation): infix notation, prefix notation, postfix notation=reverse Polish notation
(formal language class): regular language, context-free language, context-sensitive language, recursively enumerable language
hash function: MD5, SHA-1, SHA-256, bcrypt
cryptocurrency: Bitcoin, Ethereum, Litecoin, Dogecoin
(spreadsheet element): cell, row, column, formula, worksheet, chart
information system: transaction processing system, management information system=MIS, decision support system=DSS, enterprise resource planning=ERP, customer relationship management=CRM
activation function: sigmoid, ReLU, tanh, softmax
(classifier metric): accuracy, precision, recall, F1 score
printer: inkjet printer, laser printer, dot matrix printer, thermal printer, 3D printer
(early personal computer): Altair 8800, Apple II, IBM PC, Commodore 64, Macintosh, ZX Spectrum, BBC Micro
(early network): ARPANET, NSFNET, CYCLADES, Usenet, Minitel
(web framework or library): React, Angular, Django, Ruby on Rails, Flask, jQuery, Bootstrap
(biometric method): fingerprint recognition, facial recognition, iris recognition, voice recognition
(process state): ready state, running state, blocked state=waiting state, terminated state
(integer type): byte, short, int, long
(part of a web page): header, footer, navigation bar, hyperlink, form, image, heading
device: smartphone, tablet, laptop, desktop computer, printer, router, television, game console, camera, calculator, robot
computer: personal computer=PC, mainframe, supercomputer, quantum computer, minicomputer
(component of a device): processor=CPU=central processing unit, RAM=random-access memory, hard drive=hard disk, screen=display=monitor, keyboard, battery, graphics card, sensor, speaker, microphone, motherboard, power supply
software=computer software=computer program: operating system, web browser=browser, database management system, compiler, device driver, word processor, video game, search engine, firewall, spreadsheet
(transmission technology): Wi-Fi=WiFi, Bluetooth, Ethernet, USB, LTE, DSL, NFC, optical fiber=optical fibre=fiber optics
(operation on data): storage, transmission, encryption, decryption, compression=data compression, sorting, searching, deletion, validation, backup
(performance attribute): processing power, storage capacity, bandwidth, clock speed, resolution, power consumption, latency, reliability, scalability, usability
(container of data): file, directory=folder, record, packet, table, data stream, buffer, memory location
(development activity): requirements analysis, design, coding=programming=implementation, testing, debugging, refactoring, documentation, deployment, maintenance, code review
(role in computing): user=end user, programmer=developer=software developer, administrator=system administrator, attacker, tester, service provider
(kind of content): text, image, audio, video, animation
(form of a program): source code, machine code, bytecode, pseudocode, assembly code
(unit of a program): function, class, module, library, variable, statement, comment, interface, template
(early storage medium): paper tape=punched tape, punched card=punch card, magnetic tape, magnetic drum, core memory, floppy disk
character encoding: UTF-8, UTF-16, ASCII, EBCDIC, ISO 8859-1
language: natural language, formal language
computer language: programming language, markup language, query language
(field of an instruction): operation code=opcode, operand
(field of computer science): artificial intelligence=AI, cryptography, computer graphics, software engineering, computer architecture, information theory, robotics, complexity theory, networking, human-computer interaction
(computer maker): Digital Equipment Corporation=DEC, IBM, Apple, Hewlett-Packard=HP, Intel, Microsoft, Xerox, Dell, Samsung, Google
(web state mechanism): cookie, session, cache, local storage
(endpoint of a network): client, server, proxy, peer
(run-time fault): overflow, memory leak, deadlock, race condition, infinite loop, division by zero
cipher=cryptographic algorithm=encryption algorithm: block cipher, stream cipher
`;
