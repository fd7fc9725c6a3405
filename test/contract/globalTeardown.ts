export { deleteRunDirectory as default } from '../support/runDirectory';
