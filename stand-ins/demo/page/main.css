@import './styles/base.css';
@import './styles/layout.css';
@import './styles/forecourt.css';
@import './styles/records.css';
