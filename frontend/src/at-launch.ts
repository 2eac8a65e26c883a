// Other modules run when first used. These declare things that nothing asks for by name.

// The background task, which the system may start with no screen.
import './features/alarms/use-alarms';
// What is fetched with the account, to be there offline.
import './features/coordinator/desk';
import './features/pricing/catalogue';
import './features/requests/my-requests';
