/** A key with the `_member` suffix replaces its base key in the member's version. Each line of `tips` is one tip. */
export const guide = {
  title: 'Guide',
  subtitle: 'For owners',
  subtitle_member: 'For team members',
  settingsHint: 'How each tile works',
  tutorialsTitle: 'Start here',
  stepCount: '{{count}} steps',
  finish: 'Got it',
  openTile: 'Open {{title}}',
  tryIt: 'Try it now',
  footnote: 'You choose which of these tiles each team member sees, in Team.',
  footnote_member:
    'The owner chooses which tiles you see. Only the owner can delete things or invite people.',
  prompt: {
    title: 'New to Siteroll?',
    subtitle: 'See it in three pictures',
    dismiss: 'Dismiss',
  },
  tutorials: {
    introduction: 'Siteroll in a minute',
    photoDrafts: 'Make tasks from photos',
    ticketDrafts: 'Make a task from a ticket',
  },
  steps: {
    record: {
      title: 'Keep a dated photo record',
      body: 'Photos are filed by site, unit and day, so you can see what changed and show when. It works with no signal too.',
    },
    draft: {
      title: 'Turn a photo into a task',
      body: 'Photograph a problem or a work order. Siteroll reads it and drafts the task for you to check.',
    },
    team: {
      title: 'Bring in your team',
      title_member: 'See what needs you',
      body: 'Invite people by e-mail, assign the work, and text each person their list with the photos attached.',
      body_member:
        'Home lists your unfinished work on every site, with the most overdue first. The owner can also text you your list.',
    },
    capture: {
      title: 'Photograph the problem',
      body: 'On Home, tap Tasks from photos. Take or choose up to 50: a leak, a note, or a work order on another screen.',
    },
    recognize: {
      title: 'Let Siteroll read them',
      body: 'Photos are read three at a time, and each becomes a draft. Stop keeps the drafts you already have.',
    },
    review: {
      title: 'Check the draft',
      body: 'Unit, room, reporter and due date are filled in only when they are written there. Tap a dashed field to add what’s missing.',
    },
    save: {
      title: 'Save it to the board',
      body: 'Nothing is saved until you tap Save. If the task came from a photo, that photo stays attached.',
    },
    copy: {
      title: 'Copy the request',
      body: 'Copy the whole message from an e-mail, a text or a portal. There’s no need to tidy it.',
    },
    paste: {
      title: 'Paste it in',
      body: 'On Home, tap Tasks from photos, then Paste ticket text. Paste it and tap Draft a task.',
    },
  },
  sample: {
    taskTitle: 'Kitchen faucet dripping',
    otherTaskTitle: 'Damp patch above sofa',
    unit: '4B',
    room: 'Kitchen',
    dueDate: 'Friday',
    workOrder: 'Work order',
    ticketStart: 'The kitchen faucet in 4B is dripping.',
    ticketEnd: 'Can someone fix it by Friday?',
    copy: 'Copy',
    listGreeting: 'Hi Theo, 2 tasks for you',
    listReply: 'On my way',
    firstDate: 'Oct 4',
    secondDate: 'Nov 18',
    thirdDate: 'Jan 7',
  },
  tiles: {
    photos: {
      summary: 'Every photo of the site, by unit and day.',
      tips: 'Take photos or add them from your library, then choose a unit and write captions.\nOpen a photo to zoom in or draw on it. Markup is saved as a copy, so the original never changes.\nTap Compare to see one unit on two dates.',
    },
    tasks: {
      summary: 'The work to do, from request to complete.',
      tips: 'Add a task by hand, from photos or from a ticket.\nAssign it, and move it through Requests, Open, In Progress, On Hold and Complete.\nTap Send list to text someone their unfinished tasks, with the photos.',
      tips_member:
        'Filter the board by your name to see your own tasks.\nMove a task to In Progress when you start, and to Complete when it’s done.\nAdd a photo or a comment to show the finished work.',
    },
    walkthroughs: {
      summary: 'Talk while you walk, and get a write-up.',
      tips: 'Start recording and say what you see.\nTake a photo at any point. It keeps the words you said around it.\nFinish, correct the write-up, and send it as a PDF.',
    },
    issues: {
      summary: 'What went wrong, and what was done about it.',
      tips: 'Log what happened, with photos.\nWhen it’s fixed, resolve it and write down the action taken.\nIf it comes back, reopen it. The earlier resolution is kept.',
    },
    maintenance: {
      summary: 'Work that repeats, and a log of each service.',
      tips: 'Add a schedule and say how often it repeats.\nLog a service when it’s done, and the next due date moves forward.\nOne-off servicing can be logged without a schedule.',
    },
    todos: {
      summary: 'Your own checklist of one-off jobs.',
      tips: 'Type a job, and tick it when it’s done.\nNobody on your team can see your list, and you can’t see theirs.',
      tips_member:
        'Type a job, and tick it when it’s done.\nNobody else can see your list, not even the owner.',
    },
    documents: {
      summary: 'Deeds, leases, warranties, manuals and permits.',
      summary_member: 'The warranties, manuals and permits of the site.',
      tips: 'Choose a file or photograph a page, then read it in the app.\nDeeds and leases start as owner-only, so your team doesn’t see them.',
      tips_member:
        'Tap a document to read it in the app.\nThe owner adds documents, and may keep some private.',
    },
    sops: {
      summary: 'How things are done here, step by step.',
      tips: 'Write the steps in order, with a photo where it helps.\nYour team opens the procedure and ticks through it as they work.',
      tips_member:
        'Open a procedure and tick each step as you go.\nOnly the owner can change the steps.',
    },
    inventory: {
      summary: 'What’s on hand, and what to reorder.',
      tips: 'Tap + or − as stock comes and goes.\nSet a reorder level, and the item joins the shopping list when it runs low.\nShare the shopping list with whoever is buying.',
    },
    contacts: {
      summary: 'The site’s vendors, contractors and suppliers.',
      tips: 'Add the people this site relies on.\nOpen a contact to call or message them.',
      tips_member:
        'Open a contact to call or message them.\nAsk the owner to add anyone who’s missing.',
    },
    bills: {
      summary: 'What the site has to pay, by due date.',
      tips: 'Scan a bill to read its payee, amount, due date and payment website.\nAccount numbers are covered on your phone. Only the last four digits are kept, and the scan is not.\nA recurring bill comes back each month.',
      tips_member:
        'See what is due and what has been paid.\nOnly the owner can add a bill or mark it paid.',
    },
    ledger: {
      summary: 'Rent and other monthly amounts owed to you.',
      summary_member: 'Rent and other monthly amounts owed to the owner.',
      tips: 'Add a payer with a monthly amount, and any opening balance.\nDrag across months to mark them paid. Tap one for a part payment or a late fee.\nSend what they owe as a text or a PDF statement.',
      tips_member:
        'See which months are paid, partly paid or unpaid.\nYou can share a statement. Only the owner records payments.',
    },
    assistant: {
      summary: 'Ask about this site in your own words.',
      tips: 'Try “When was the boiler last serviced?”\nAnswers use only this site’s records, and link to them.\nIt never receives access codes or Wi-Fi passwords.',
    },
    secretNotes: {
      summary: 'Access codes and Wi-Fi passwords.',
      tips: 'Keep codes here. They are encrypted, and left out of search, exports and the assistant.\nMembers see them only if you turn them on in Team.',
      tips_member:
        'Reveal the notes when you need a code. This needs a connection.\nThey are never saved on your phone.',
    },
    team: {
      summary: 'Who works here, and what each person sees.',
      tips: 'Invite people by e-mail. The site appears when they sign up with that address.\nChoose each member’s tiles, or leave the defaults.\nRemoving someone ends their access and unassigns their tasks.',
    },
    subscription: {
      summary: 'This site’s trial and plan.',
      tips: 'Each site starts with a 30-day trial, then needs a monthly or yearly plan.\nWithout a plan the site is read-only. You can still open and export everything.',
    },
    export: {
      summary: 'A copy of the whole site in one ZIP file.',
      summary_member: 'A copy of what you can open, in one ZIP file.',
      tips: 'You get a spreadsheet for each list, and photos and documents in folders by date.\nSave it to your files, or send it on.',
    },
    guide: {
      summary: 'These pages, whenever you need them.',
      tips: 'The guide has an entry for each tile you have on the open site.\nYou can also reach it from Settings.',
    },
  },
} as const;
